import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAttempt } from '@/lib/useAttempt';
import { useIsCramped } from '@/lib/useIsCramped';
import type { PedometerStatus } from '@/services/habits/pedometer.service';
import { useAccount } from '@/stores/account.store';

/** Says why steps are missing, and offers what would mend it. */
export function MotionPrompt({ status }: { status: PedometerStatus }): ReactNode {
  const { t } = useTranslation(['habits', 'common']);
  const { pedometer } = useAccount().habits;
  const attempt = useAttempt();
  const isCramped = useIsCramped();
  const enable = (): Promise<void> => attempt(pedometer.enable);

  switch (status) {
    case 'checking':
    case 'allDay':
      return null;
    case 'unasked':
    case 'denied':
      return (
        <View className="gap-3">
          <View className="flex-row items-center gap-3">
            {!isCramped && <IconDisc icon={Footprints} size={48} />}
            <View className="flex-1">
              <Text variant="cardTitle">{t('motion.title')}</Text>
              <Text variant="detail">{t(`motion.${status}`)}</Text>
            </View>
          </View>
          <Button variant="secondary" label={t('motion.enable')} onPress={enable} />
        </View>
      );
    case 'noSensor':
      return <Notice tone="muted" message={t('motion.noSensor')} />;
    case 'healthMissing':
    case 'healthEmpty':
      return <Notice tone="muted" title={t('motion.partial')} message={t(`motion.${status}`)} />;
    case 'healthUnshared':
      return (
        <Notice
          title={t('motion.partial')}
          message={t('motion.healthUnshared')}
          action={{ label: t('motion.openHealth'), onPress: enable }}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          message={t('motion.failed')}
          action={{ label: t('common:retry'), onPress: pedometer.refresh }}
        />
      );
  }
}
