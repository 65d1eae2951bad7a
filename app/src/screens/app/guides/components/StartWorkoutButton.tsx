import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { recordingScreenFor } from '@/navigation/recording-screen';
import { useWorkout } from '@/stores/guides.store';
import { useRecordingState } from '@/stores/recorder.store';

type StartWorkoutButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'size' | 'variant'> & {
  workoutId: string;
};

/** There is one recording at a time, so this leads back to an unsaved one. */
export function StartWorkoutButton({ workoutId, ...button }: StartWorkoutButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = useWorkout(workoutId)?.activityType;
  const state = useRecordingState();

  return state === null ? (
    <Button
      {...button}
      icon={Play}
      onPress={() => navigation.navigate('Picker', { type, workoutId })}
    />
  ) : (
    <Button
      {...button}
      variant="secondary"
      label={t('tabs.backToSession')}
      onPress={() => navigation.navigate(recordingScreenFor(state))}
    />
  );
}
