import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressPill } from '@/components/ProgressPill';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import type { Challenge } from '@/stores/challenges.store';
import { useChallengeText } from '../hooks/useChallengeText';
import { standingIn } from '../standing';
import { ChallengeName } from './ChallengeName';
import { StandingTag, toneOf } from './StandingTag';

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactNode {
  const navigation = useNavigation();
  const text = useChallengeText();
  const now = useNow();
  const { id, deadline, progress } = challenge;
  const standing = standingIn(challenge, now);
  const figure = text.figure(challenge, progress.value);
  const goal = text.goal(challenge, progress.value);

  return (
    <Card onPress={() => navigation.navigate('ChallengeDetail', { id })}>
      <ChallengeName challenge={challenge} tone={toneOf(standing)} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail" className="shrink">
          {!figure.isUnknown && (
            <Text variant="strong" className="tabular-nums">
              {figure.text}{' '}
            </Text>
          )}
          {goal}
        </Text>
        <StandingTag standing={standing} deadline={deadline} now={now} />
      </View>
      <ProgressPill fraction={progress.share} label={goal} tone={toneOf(standing)} />
      <Text variant="detail">{text.next(challenge, standing, now)}</Text>
    </Card>
  );
}
