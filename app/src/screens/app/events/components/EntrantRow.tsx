import type { Entrant } from '@wayfellow/server/schemas/event.schema';
import Ban from 'lucide-react-native/icons/ban';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { useConfirm } from '@/components/Confirm';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useToasts } from '@/components/useToasts';
import { nameOf } from '@/lib/name-of';
import { useAttempt } from '@/lib/useAttempt';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useAccount } from '@/stores/account.store';

interface EntrantRowProps {
  eventId: string;
  entrant: Entrant;
  /** Before the start there is nothing to disqualify. */
  hasResults: boolean;
  onDisqualify(): void;
}

export function EntrantRow({
  eventId,
  entrant,
  hasResults,
  onDisqualify,
}: EntrantRowProps): ReactNode {
  const { t } = useTranslation('events');
  const { events } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToasts();
  const isCramped = useIsCramped();
  const { userId, registeredAt, resultSeconds, disqualifiedReason: reason } = entrant;
  const name = nameOf(entrant);

  function standing(): string {
    if (!hasResults) return t('entrants.registered', { day: format.day(Date.parse(registeredAt)) });
    if (reason !== null) return t('entrants.disqualified', { reason });
    return resultSeconds === null ? t('noResult') : format.clock(resultSeconds).text;
  }

  async function askAndReinstate(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reinstate.title', { name }),
      message: t('reinstate.about'),
      confirmLabel: t('reinstate.action'),
      variant: 'primary',
    });
    if (!isConfirmed) return;

    await events.reinstate(eventId, userId);
    toast.success(t('reinstate.done', { name }));
  }

  const ruling =
    reason === null ? (
      <IconButton
        icon={Ban}
        tone="muted"
        label={t('disqualify.title', { name })}
        onPress={onDisqualify}
      />
    ) : (
      <IconButton
        icon={Undo}
        tone="accent"
        label={t('reinstate.title', { name })}
        onPress={() => attempt(askAndReinstate)}
      />
    );

  return (
    <RowGroup>
      <Row
        leading={!isCramped && <Avatar name={name} size={36} />}
        title={name}
        detail={standing()}
        trailing={hasResults && ruling}
      />
    </RowGroup>
  );
}
