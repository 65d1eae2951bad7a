import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { GonePage } from '@/layouts/GonePage';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useFormat } from '@/lib/useFormat';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { isApiFailure } from '@/services/api/api-error';
import { useChallenge, type Challenge } from '@/stores/challenges.store';
import { useRecordingState } from '@/stores/recorder.store';
import { CancelChallengeButton } from './components/CancelChallengeButton';
import { MemberProgress } from './components/MemberProgress';
import { MyProgressCard } from './components/MyProgressCard';
import { isResult } from './components/StandingTag';
import { WeekByWeekCard } from './components/WeekByWeekCard';
import { standingIn } from './standing';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>): ReactNode {
  const { t } = useTranslation('challenges');
  const query = useChallenge(route.params.id);

  // Once I am out of its group, the copy on the phone is no longer mine to see.
  if (isApiFailure(query.error, 'refused')) {
    return (
      <GonePage
        icon={Target}
        title={t('gone.title')}
        message={t('gone.message')}
        backLabel={t('gone.action')}
        backTo="Compete"
      />
    );
  }
  return (
    <QueryView query={query}>{(challenge) => <ChallengePage challenge={challenge} />}</QueryView>
  );
}

function ChallengePage({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const isRecording = useRecordingState() !== null;
  const { kind, scope, activityType, startAt, deadline, takesPart, canCancel } = challenge;

  const startButton = !isRecording && !isResult(standingIn(challenge, now).kind) && (
    <Button
      label={t(`detail.start.${activityType}`)}
      size="lg"
      icon={ACTIVITY_ICONS[activityType]}
      onPress={() => navigation.navigate('Picker', { type: activityType })}
    />
  );

  return (
    <ScrollPage footer={startButton}>
      <OfflineNotice message={t('offline')} />
      <MyProgressCard challenge={challenge} now={now} />
      {kind === 'consistency' && takesPart && <WeekByWeekCard challenge={challenge} now={now} />}
      {scope === 'group' && <MemberProgress challenge={challenge} />}
      <RowGroup>
        <Row title={t('detail.from')} detail={format.dayAndTime(Date.parse(startAt))} />
        <Row title={t('detail.deadline')} detail={format.dayAndTime(Date.parse(deadline))} />
        <Text variant="detail" className="p-4">
          {t(`detail.counts.${activityType}`)}
        </Text>
      </RowGroup>
      {canCancel && <CancelChallengeButton challenge={challenge} />}
    </ScrollPage>
  );
}
