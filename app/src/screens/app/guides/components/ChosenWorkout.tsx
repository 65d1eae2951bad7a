import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/RowGroup';
import { useWorkout } from '@/stores/guides.store';
import { CuesNotice } from './CuesNotice';
import { WorkoutRow } from './WorkoutRow';

export function ChosenWorkout({ id, onRemove }: { id: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation('guides');
  const workout = useWorkout(id);
  if (!workout) return null;

  return (
    <>
      <RowGroup>
        <WorkoutRow
          workout={workout}
          trailing={<IconButton icon={X} label={t('workout.remove')} onPress={onRemove} />}
        />
      </RowGroup>
      <CuesNotice />
    </>
  );
}
