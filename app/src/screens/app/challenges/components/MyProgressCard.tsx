import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { ProgressArc } from '@/components/ProgressArc';
import { Text } from '@/components/Text';
import type { Challenge } from '@/stores/challenges.store';
import { useChallengeText } from '../hooks/useChallengeText';
import { standingIn } from '../standing';
import { ChallengeName } from './ChallengeName';
import { StandingTag, toneOf } from './StandingTag';

interface MyProgressCardProps {
  challenge: Challenge;
  now: number;
}

export function MyProgressCard({ challenge, now }: MyProgressCardProps): ReactNode {
  const text = useChallengeText();
  const { value, share } = challenge.progress;
  const standing = standingIn(challenge, now);
  const tone = toneOf(standing);

  return (
    <Card className="gap-5 pb-5">
      <ChallengeName challenge={challenge} tone={tone} />
      <View className="items-center gap-3">
        {challenge.takesPart && (
          <View className="-mb-5">
            <ProgressArc fraction={share} size={184} strokeWidth={12} tone={tone}>
              <View className="w-36 flex-row">
                <Figure
                  label={text.goal(challenge, value)}
                  quantity={text.figure(challenge, value)}
                  size={36}
                />
              </View>
            </ProgressArc>
          </View>
        )}
        <StandingTag standing={standing} deadline={challenge.deadline} now={now} />
        <Text className="text-center font-medium">{text.next(challenge, standing, now)}</Text>
      </View>
    </Card>
  );
}
