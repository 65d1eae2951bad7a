import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { recordingScreenFor } from '@/navigation/recording-screen';
import { useRecordingState } from '@/stores/recorder.store';

/** There is one recording at a time, so with one under way it leads back to that. */
export function StartOnRouteButton({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const state = useRecordingState();

  if (state === null) return <Button size="lg" icon={Play} label={t('start')} onPress={onStart} />;
  return (
    <Button
      size="lg"
      variant="secondary"
      label={t('common:tabs.backToSession')}
      onPress={() => navigation.navigate(recordingScreenFor(state), undefined, { pop: true })}
    />
  );
}
