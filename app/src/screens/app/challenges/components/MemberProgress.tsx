import { localDateOf } from '@wayfellow/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LeaderboardRow } from '@/components/LeaderboardRow';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { ProgressArc } from '@/components/ProgressArc';
import { Text } from '@/components/Text';
import { nameOf } from '@/lib/name-of';
import { useAttempt } from '@/lib/useAttempt';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';
import { useChallengeBoard } from '@/stores/challenges.store';
import type { Challenge, ChallengeBoard, Participant } from '@/stores/challenges.store';
import { useChallengeText } from '../hooks/useChallengeText';

export function MemberProgress({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const attempt = useAttempt();
  const board = useChallengeBoard(challenge.id);
  const counts = board.data?.pages[0];

  return (
    <View className="gap-3">
      <View>
        <SectionTitle title={t('members.title')} />
        {counts && (
          <Text variant="detail" className="px-1">
            {t('members.finished', {
              completed: counts.completedCount,
              all: counts.participantCount,
            })}
          </Text>
        )}
      </View>
      <QueryView query={board}>
        {({ pages }) =>
          membersIn(pages).map((member) => (
            <MemberRow key={member.userId} challenge={challenge} member={member} />
          ))
        }
      </QueryView>
      {board.hasNextPage && (
        <Button
          label={t('members.more')}
          variant="secondary"
          isBusy={board.isFetchingNextPage}
          onPress={() => attempt(() => board.fetchNextPage({ throwOnError: true }))}
        />
      )}
    </View>
  );
}

/** Each member once, with me at the end until my own page has loaded. */
function membersIn(pages: ChallengeBoard[]): Participant[] {
  const members = [...pages.flatMap(({ items }) => items), ...pages.flatMap(({ me }) => me ?? [])];
  return [...new Map(members.map((member) => [member.userId, member])).values()];
}

function MemberRow({
  challenge,
  member,
}: {
  challenge: Challenge;
  member: Participant;
}): ReactNode {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const text = useChallengeText();
  const account = useAccount();
  const { userId, rank, value, share, completedAt } = member;
  const detail = completedAt
    ? t('members.completed', { day: format.shortDate(localDateOf(Date.parse(completedAt))) })
    : t('members.percent', { percent: Math.min(Math.round(share * 100), 99) });

  return (
    <LeaderboardRow
      rank={share > 0 ? rank : null}
      name={nameOf(member)}
      detail={detail}
      value={text.figure(challenge, value).text}
      isMe={userId === account.id}
      trailing={
        <ProgressArc
          fraction={share}
          shape="ring"
          size={28}
          strokeWidth={3}
          tone={completedAt ? 'success' : 'accent'}
        >
          {completedAt !== null && <Icon icon={Check} size={14} tone="success" strokeWidth={3} />}
        </ProgressArc>
      }
    />
  );
}
