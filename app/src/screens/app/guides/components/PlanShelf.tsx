import { useNavigation } from '@react-navigation/native';
import type { Guide, MealPlan, TrainingPlan } from '@wayfellow/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Utensils from 'lucide-react-native/icons/utensils';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { usePlanProgress } from '@/stores/guides.store';
import { NoGuide } from './NoGuide';

interface PlanShelfProps {
  guides: Guide[];
  kind: 'trainingPlan' | 'mealPlan';
}

export function PlanShelf({ guides, kind }: PlanShelfProps): ReactNode {
  const plans = guides.filter((guide): guide is MealPlan | TrainingPlan => guide.kind === kind);
  if (plans.length === 0) return <NoGuide reason="empty" />;
  return plans.map((plan) =>
    plan.kind === 'mealPlan' ? (
      <MealPlanCover key={plan.id} plan={plan} />
    ) : (
      <TrainingPlanCover key={plan.id} plan={plan} />
    ),
  );
}

function TrainingPlanCover({ plan }: { plan: TrainingPlan }): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  const isFollowed = usePlanProgress()?.planId === plan.id;
  return (
    <Cover
      guide={plan}
      icon={CalendarCheck}
      facts={t('plan.facts', { count: plan.weeks.length, level: t(`level.${plan.level}`) })}
      onPress={() => navigation.navigate('TrainingPlan', { id: plan.id })}
    >
      {isFollowed && <Tag tone="success" icon={Check} label={t('plan.following')} />}
    </Cover>
  );
}

function MealPlanCover({ plan }: { plan: MealPlan }): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  return (
    <Cover
      guide={plan}
      icon={Utensils}
      facts={t('meals.facts', { count: plan.days.length })}
      onPress={() => navigation.navigate('MealPlan', { id: plan.id })}
    />
  );
}

interface CoverProps extends PropsWithChildren {
  guide: Guide;
  icon: LucideIcon;
  facts: string;
  onPress(): void;
}

function Cover({ guide, icon, facts, onPress, children }: CoverProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} size={48} />
        <View className="flex-1">
          <Text variant="cardTitle">{guide.title}</Text>
          <Text variant="detail">{facts}</Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
      <Text variant="detail" numberOfLines={2}>
        {guide.summary}
      </Text>
      {children}
    </Card>
  );
}
