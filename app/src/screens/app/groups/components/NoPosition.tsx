import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useAttempt } from '@/lib/useAttempt';
import { useSettingsAction } from '@/screens/app/record/hooks/useSettingsAction';
import { useWayfellow } from '@/stores/wayfellow.store';
import type { NoPositionReason } from '../whereabouts';

const ICONS = { unasked: MapPin, denied: MapPinOff, switchedOff: LocateOff, unknown: LocateOff };

interface NoPositionProps {
  reason: NoPositionReason;
  isChecking: boolean;
  onCheckAgain(): void;
}

/** Why Nearby has nowhere to search from, with the one step that mends it. */
export function NoPosition({ reason, isChecking, onCheckAgain }: NoPositionProps): ReactNode {
  const { t } = useTranslation('groups');
  const { location } = useWayfellow().device;
  const attempt = useAttempt();
  const openSettings = useSettingsAction();
  if (isChecking) return <LoadingState />;

  async function ask(): Promise<void> {
    await location.askWhileInUse();
    onCheckAgain();
  }

  const checkAgain = { label: t('nearby.checkAgain'), onPress: onCheckAgain };
  const actions = {
    unasked: { label: t('nearby.unasked.action'), onPress: () => attempt(ask) },
    denied: openSettings,
    switchedOff: checkAgain,
    unknown: checkAgain,
  };

  return (
    <ScrollPage>
      <EmptyState
        icon={ICONS[reason]}
        tone={reason === 'unasked' ? 'accent' : 'warning'}
        title={t(`nearby.${reason}.title`)}
        message={t(`nearby.${reason}.message`)}
        action={actions[reason]}
      />
    </ScrollPage>
  );
}
