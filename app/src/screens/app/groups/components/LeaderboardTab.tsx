import { ACTIVITY_TYPES, addLocalDays } from '@wayfellow/core';
import type {
  Leaderboard,
  LeaderboardRow as Standing,
} from '@wayfellow/server/schemas/group.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FilterChip } from '@/components/FilterChip';
import { LeaderboardRow } from '@/components/LeaderboardRow';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Overview } from '@/components/Overview';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { nameOf } from '@/lib/name-of';
import { useFormat } from '@/lib/useFormat';
import { useLeaderboard } from '@/stores/groups.store';

const WEEKS = ['this', 'last'] as const;
const TYPES = ['all', ...ACTIVITY_TYPES] as const;

export function LeaderboardTab({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation('groups');
  const format = useFormat();
  const [week, setWeek] = useState<(typeof WEEKS)[number]>('this');
  const [type, setType] = useState<(typeof TYPES)[number]>('all');
  const query = useLeaderboard(groupId, week, type === 'all' ? undefined : type);
  const board = query.data?.pages[0];

  const header = board && (
    <>
      <OfflineNotice />
      <WeekSummary board={board} />
      {board.totalDistanceM === 0 && <Notice message={t(`board.nobody.${week}`)} />}
    </>
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-2 px-4 pt-3">
        <FilterChip
          label={t('board.week.label')}
          options={WEEKS.map((value) => ({ value, label: t(`board.week.${value}`) }))}
          value={week}
          onChange={setWeek}
        />
        <FilterChip
          label={t('board.type.label')}
          options={TYPES.map((value) => ({ value, label: t(`board.type.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </View>
      <PagedList
        query={query}
        keyOf={({ userId }) => userId}
        header={header}
        renderItem={(standing) => (
          <LeaderboardRow
            rank={earnedRank(standing)}
            name={nameOf(standing)}
            value={format.distance(standing.distanceM).text}
            isMe={standing.userId === board?.me.userId}
          />
        )}
      />
    </>
  );
}

/** My own place, which may be many pages down the board. */
function WeekSummary({ board }: { board: Leaderboard }): ReactNode {
  const { week, me, totalDistanceM } = board;
  const { t } = useTranslation('groups');
  const format = useFormat();
  const rank = earnedRank(me);
  return (
    <Card>
      <Text variant="detail" className="text-center">
        {t('board.dates', {
          monday: format.shortDate(week),
          sunday: format.shortDate(addLocalDays(week, 6)),
        })}
      </Text>
      <Overview
        columns={[
          { label: t('board.myRank'), value: rank === null ? '–' : format.count(rank) },
          { label: t('board.myDistance'), value: format.roundDistance(me.distanceM).text },
          { label: t('board.total'), value: format.roundDistance(totalDistanceM).text },
        ]}
      />
    </Card>
  );
}

/** Without this, everyone would share first place on Monday morning. */
function earnedRank({ rank, distanceM }: Standing): number | null {
  return distanceM > 0 ? rank : null;
}
