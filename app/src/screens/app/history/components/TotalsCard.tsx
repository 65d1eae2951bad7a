import type { ActivityType } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { TotalsOverview } from '@/components/TotalsOverview';
import { useSessionTotals } from '@/stores/sessions.store';

export function TotalsCard({ type }: { type: ActivityType | null }): ReactNode {
  const { t } = useTranslation('history');
  const totals = useSessionTotals(type);
  return (
    <Card title={t('allTime')}>
      <TotalsOverview totals={totals} />
    </Card>
  );
}
