import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useAttempt } from '@/lib/useAttempt';
import { useCuesSwitch } from '@/stores/cues.store';

export function CuesNotice(): ReactNode {
  const { t } = useTranslation('guides');
  const { isOn, setOn } = useCuesSwitch();
  const attempt = useAttempt();
  if (isOn) return <Notice tone="muted" icon={Volume2} message={t('workout.cuesOn')} />;

  const turnOn = { label: t('workout.turnCuesOn'), onPress: () => attempt(() => setOn(true)) };
  return <Notice tone="warning" icon={VolumeX} message={t('workout.cuesOff')} action={turnOn} />;
}
