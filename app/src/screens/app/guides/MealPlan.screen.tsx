import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '@/components/SectionTitle';
import { Segments } from '@/components/Segments';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { useGuide } from '@/stores/guides.store';
import { DayMenu } from './components/DayMenu';
import { GuideHeading } from './components/GuideHeading';
import { NoGuide } from './components/NoGuide';

export function MealPlanScreen({ route }: ScreenProps<'MealPlan'>): ReactNode {
  const { t } = useTranslation('guides');
  const plan = useGuide(route.params.id);
  const [chosenDay, setChosenDay] = useState('1');
  if (plan?.kind !== 'mealPlan') return <NoGuide reason="gone" />;

  const days = plan.days.map(({ day, meals }) => ({
    value: String(day),
    label: String(day),
    meals,
  }));
  return (
    <ScrollPage>
      <GuideHeading guide={plan} />
      <SectionTitle title={t('meals.day', { day: chosenDay })} />
      <Segments label={t('meals.days')} options={days} value={chosenDay} onChange={setChosenDay} />
      <DayMenu meals={days.find(({ value }) => value === chosenDay)?.meals ?? []} />
    </ScrollPage>
  );
}
