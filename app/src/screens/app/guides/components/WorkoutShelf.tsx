import { useNavigation } from '@react-navigation/native';
import { ACTIVITY_TYPES, GUIDE_LEVELS, type Guide, type GuidedWorkout } from '@wayfellow/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@/components/FilterChip';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useRecentSessions } from '@/stores/sessions.store';
import { NoGuide } from './NoGuide';
import { WorkoutRow } from './WorkoutRow';

export function WorkoutShelf({ guides }: { guides: Guide[] }): ReactNode {
  const { t } = useTranslation(['guides', 'activity']);
  const [latest] = useRecentSessions(1);
  const [type, setType] = useState(latest?.type ?? 'run');
  const types = ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity:type.${value}`) }));
  const workouts = guides
    .filter((guide) => guide.kind === 'workout')
    .filter(({ activityType }) => activityType === type);

  return (
    <>
      <View className="flex-row">
        <FilterChip label={t('workout.activity')} options={types} value={type} onChange={setType} />
      </View>
      {workouts.length === 0 && <NoGuide reason="empty" />}
      {GUIDE_LEVELS.map((level) => (
        <Section
          key={level}
          title={t(`level.${level}`)}
          workouts={workouts.filter((workout) => workout.level === level)}
        />
      ))}
    </>
  );
}

function Section({ title, workouts }: { title: string; workouts: GuidedWorkout[] }): ReactNode {
  const navigation = useNavigation();
  if (workouts.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {workouts.map((workout) => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            onPress={() => navigation.navigate('Workout', { id: workout.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
