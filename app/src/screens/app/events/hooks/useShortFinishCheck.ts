import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useFormat } from '@/lib/useFormat';
import { canStillCount, metresToGo } from '@/services/events/race';
import { useAccount } from '@/stores/account.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { shortfallText } from './useEventText';

/** Answers whether to finish. It asks only while going on could still earn an event result. */
export function useShortFinishCheck(): () => Promise<boolean> {
  const { t } = useTranslation('events');
  const { clock } = useWayfellow().device;
  const { events, recorder } = useAccount();
  const confirm = useConfirm();
  const format = useFormat();

  return async () => {
    const { recording } = recorder.store.getState();
    const event = recording && events.entered.find(recording.eventId);
    if (!event || metresToGo(event, recording.distanceM) === 0) return true;
    if (!canStillCount(event, recording, clock.now())) return true;

    return confirm({
      title: t('record.shortTitle', {
        distance: shortfallText(format, event, recording.distanceM),
      }),
      message: t('record.shortMessage', { name: event.name }),
      confirmLabel: t('record.finishAnyway'),
      cancelLabel: t('record.keepGoing'),
    });
  };
}
