import { GuidesScreen } from '@/screens/app/guides/Guides.screen';
import { MealPlanScreen } from '@/screens/app/guides/MealPlan.screen';
import { TrainingPlanScreen } from '@/screens/app/guides/TrainingPlan.screen';
import { WorkoutScreen } from '@/screens/app/guides/Workout.screen';
import type { ScreenTable } from './screen-table';

export type GuidesParams = {
  Guides: undefined;
  Workout: { id: string };
  TrainingPlan: { id: string };
  MealPlan: { id: string };
};

export const guidesScreens: ScreenTable<GuidesParams> = {
  Guides: { component: GuidesScreen, title: (t) => t('guides:title') },
  Workout: { component: WorkoutScreen, title: (t) => t('guides:workout.title') },
  TrainingPlan: { component: TrainingPlanScreen, title: (t) => t('guides:plan.title') },
  MealPlan: { component: MealPlanScreen, title: (t) => t('guides:meals.title') },
};
