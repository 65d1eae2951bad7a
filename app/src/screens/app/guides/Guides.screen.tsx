import type { Guide } from '@wayfellow/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/QueryView';
import { Segments } from '@/components/Segments';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useGuides } from '@/stores/guides.store';
import { PlanShelf } from './components/PlanShelf';
import { WorkoutShelf } from './components/WorkoutShelf';

const SHELVES: Guide['kind'][] = ['workout', 'trainingPlan', 'mealPlan'];

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation('guides');
  const query = useGuides();
  const [shelf, setShelf] = useState<Guide['kind']>('workout');
  const shelves = SHELVES.map((value) => ({ value, label: t(`shelf.${value}`) }));

  return (
    <ScrollPage>
      <Segments label={t('title')} options={shelves} value={shelf} onChange={setShelf} />
      <QueryView query={query}>
        {(guides) =>
          shelf === 'workout' ? (
            <WorkoutShelf guides={guides} />
          ) : (
            <PlanShelf guides={guides} kind={shelf} />
          )
        }
      </QueryView>
    </ScrollPage>
  );
}
