import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirmDiscard } from '@/components/Confirm';
import { SyncBadge } from '@/components/SyncBadge';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAttempt } from '@/lib/useAttempt';
import { useFormat } from '@/lib/useFormat';
import type { FiledReport, QueuedReport } from '@/services/reports.service';
import { useAccount } from '@/stores/account.store';

const STATUS_LOOKS = {
  open: { tone: 'accent', icon: Clock },
  closed: { tone: 'success', icon: Check },
} as const;

export function FiledReportCard({ report }: { report: FiledReport }): ReactNode {
  const { t } = useTranslation('profile');
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{t(`support.subject.${report.targetType}`)}</Text>
          <Text variant="detail">{format.dayAndTime(Date.parse(report.createdAt))}</Text>
        </View>
        <Tag {...STATUS_LOOKS[report.status]} label={t(`support.status.${report.status}`)} />
      </View>
      <Text selectable>{report.text}</Text>
    </Card>
  );
}

export function QueuedReportCard({ report }: { report: QueuedReport }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { reports } = useAccount();
  const attempt = useAttempt();
  const confirmDiscard = useConfirmDiscard();

  async function discard(): Promise<void> {
    if (await confirmDiscard()) reports.discard(report.clientId);
  }

  return (
    <Card>
      <Text variant="strong">{t(`support.subject.${report.targetType}`)}</Text>
      <Text selectable>{report.text}</Text>
      <SyncBadge item={report} onRetry={() => reports.retry(report.clientId)} />
      {report.syncState === 'failed' && (
        <Button label={t('common:discard')} variant="secondary" onPress={() => attempt(discard)} />
      )}
    </Card>
  );
}
