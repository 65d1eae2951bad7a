import { addLocalDays, challengeWeekAt, localDateOf, weeklyQuotas } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressPill } from '@/components/ProgressPill';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import type { Challenge } from '@/stores/challenges.store';

/** Later weeks are all alike, and a year of them would bury the rest of the page. */
const WEEKS_SHOWN_AHEAD = 3;

interface WeekByWeekCardProps {
  challenge: Challenge;
  now: number;
}

export function WeekByWeekCard({ challenge, now }: WeekByWeekCardProps): ReactNode {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const firstDate = localDateOf(Date.parse(challenge.startAt));
  const thisWeek = Math.max(0, challengeWeekAt(challenge, now));
  const quotas = weeklyQuotas(challenge).slice(0, thisWeek + 1 + WEEKS_SHOWN_AHEAD);

  return (
    <Card title={t('weeks.title')} className="gap-4">
      {quotas.map((quota, index) => {
        const name = t('weeks.name', { week: index + 1 });
        const date = format.shortDate(addLocalDays(firstDate, 7 * index));
        const done = challenge.progress.weekCounts[index] ?? 0;
        return (
          <View key={name} className="gap-1.5">
            <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="strong" tone={index === thisWeek ? 'accent' : 'default'}>
                {name}
              </Text>
              <Text variant="detail" className="grow">
                {t('weeks.from', { date })}
              </Text>
              <Text className="font-medium tabular-nums">{t('weeks.tally', { done, quota })}</Text>
            </View>
            <ProgressPill
              fraction={done / quota}
              label={name}
              tone={done === quota ? 'success' : 'accent'}
            />
          </View>
        );
      })}
    </Card>
  );
}
