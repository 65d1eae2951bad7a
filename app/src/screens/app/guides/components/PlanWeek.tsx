import type { PlanEntry } from '@wayfellow/core';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useWorkout } from '@/stores/guides.store';
import { useWorkoutLength } from '../hooks/useWorkoutLength';

const STATUS_ICONS = {
  done: { icon: CircleCheck, tone: 'success' },
  skipped: { icon: CircleMinus, tone: 'muted' },
  next: { icon: CirclePlay, tone: 'accent' },
  ahead: { icon: Circle, tone: 'muted' },
} as const;

interface PlanWeekProps {
  week: number;
  focus: string;
  entries: PlanEntry[];
  onOpen(entry: PlanEntry): void;
}

/** Until it is pressed, a week is unfolded only while it holds the next workout. */
export function PlanWeek({ week, focus, entries, onOpen }: PlanWeekProps): ReactNode {
  const { t } = useTranslation('guides');
  const [choice, setChoice] = useState<boolean | null>(null);
  const isUnfolded = choice ?? entries.some(({ status }) => status === 'next');
  const done = entries.filter(({ status }) => status === 'done').length;

  return (
    <RowGroup>
      <Pressable
        role="button"
        aria-expanded={isUnfolded}
        onPress={() => setChoice(!isUnfolded)}
        className="gap-0.5 px-4 py-3 active:bg-default"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" className="flex-1">
            {t('plan.week', { week })}
          </Text>
          {done > 0 && (
            <Tag
              tone="success"
              icon={Check}
              label={t('plan.weekDone', { done, total: entries.length })}
            />
          )}
          <Icon icon={isUnfolded ? ChevronUp : ChevronDown} tone="muted" />
        </View>
        {focus !== '' && <Text variant="detail">{focus}</Text>}
      </Pressable>
      {isUnfolded &&
        entries.map((entry) => (
          <EntryRow key={entry.place.slot} entry={entry} onPress={() => onOpen(entry)} />
        ))}
    </RowGroup>
  );
}

function EntryRow({ entry, onPress }: { entry: PlanEntry; onPress(): void }): ReactNode {
  const { t } = useTranslation('guides');
  const lengthOf = useWorkoutLength();
  const workout = useWorkout(entry.workoutId);
  if (!workout) return null;

  return (
    <Row
      leading={<Icon {...STATUS_ICONS[entry.status]} size={24} />}
      title={workout.title}
      detail={t(`plan.status.${entry.status}`, { time: lengthOf(workout.steps) })}
      onPress={onPress}
    />
  );
}
