import { useNavigation } from '@react-navigation/native';
import type { PlanEntry, TrainingPlan } from '@wayfellow/core';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';
import { useAskAboutPlan } from '../hooks/useAskAboutPlan';
import { PlanWeek } from './PlanWeek';

interface PlanWeeksProps {
  plan: TrainingPlan;
  entries: PlanEntry[];
  isFollowed: boolean;
}

type Menu = Omit<ComponentProps<typeof ActionSheet>, 'onClose'>;

export function PlanWeeks({ plan, entries, isFollowed }: PlanWeeksProps): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  const myPlan = useAccount().coach.plan;
  const ask = useAskAboutPlan();
  const attempt = useAttempt();
  const [menu, setMenu] = useState<Menu>({ isOpen: false, title: '', actions: [] });

  function open({ place, workoutId, status }: PlanEntry): void {
    const view = (): void => navigation.navigate('Workout', { id: workoutId });
    if (!isFollowed || status === 'next') return view();

    async function moveHere(): Promise<void> {
      if (status !== 'done' || (await ask('repeat'))) myPlan.continueFrom(place);
    }
    const moveIcon = status === 'ahead' ? SkipForward : RotateCcw;
    const actions = [
      { icon: ListOrdered, label: t('plan.view'), onPress: view },
      { icon: moveIcon, label: t(`plan.moveTo.${status}`), onPress: () => attempt(moveHere) },
    ];
    setMenu({ isOpen: true, title: t('plan.place', place), actions });
  }

  return (
    <View className="gap-3">
      {plan.weeks.map(({ week, focus }) => (
        <PlanWeek
          key={week}
          week={week}
          focus={focus}
          entries={entries.filter(({ place }) => place.week === week)}
          onOpen={open}
        />
      ))}
      <ActionSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    </View>
  );
}
