import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '@/components/Confirm';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAttempt } from '@/lib/useAttempt';
import type { UnsentMessage } from '@/services/chat/unsent';
import { useAccount } from '@/stores/account.store';
import { useSocketState } from '@/stores/socket.store';
import { Bubble } from './Bubble';
import { AttachmentCard } from './RouteCard';

/** A message of mine that is on its way, or that the server has refused. */
export function WaitingMessage({ message }: { message: UnsentMessage }): ReactNode {
  const { clientId, text, routeId, wholeRoute, refusal } = message;
  const { t } = useTranslation(['chat', 'common']);
  const { chat } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const progress = t(useSocketState() === 'ready' ? 'status.sending' : 'status.waiting');
  const hasFailed = refusal !== null;
  const status = hasFailed ? t('status.failed', { reason: refusal }) : progress;
  const tone = hasFailed ? 'danger' : 'muted';

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) await attempt(() => chat.discard(clientId));
  }

  return (
    <View className="gap-1 pt-3 pl-10">
      <Bubble
        isMine
        text={text}
        spoken={[t('me'), text].join(', ')}
        longPress={{ label: t('common:delete'), onPress: discard }}
      >
        {routeId && <AttachmentCard routeId={routeId} wholeRoute={wholeRoute} />}
      </Bubble>
      <View className="flex-row items-center justify-end gap-1 pr-1">
        <Icon icon={hasFailed ? CircleAlert : Clock} size={13} tone={tone} />
        <Text variant="caption" tone={tone} className="shrink">
          {status}
        </Text>
      </View>
      {hasFailed && (
        <View className="flex-row justify-end gap-6 py-2 pr-1">
          <TextButton label={t('common:delete')} tone="danger" onPress={discard} />
          <TextButton
            label={t('common:retry')}
            onPress={() => attempt(() => chat.retry(clientId))}
          />
        </View>
      )}
    </View>
  );
}
