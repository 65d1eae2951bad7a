import {
  linesToDraw,
  MAX_SESSION_MS,
  MIN_SESSION_M,
  MIN_SESSION_SECONDS,
  summariseSession,
} from '@wayfellow/core';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { MapCard } from '@/components/MapCard';
import { Notice } from '@/components/Notice';
import { SessionOverview } from '@/components/SessionOverview';
import { UnrankedNotice } from '@/components/UnrankedNotice';
import { FormPage } from '@/layouts/FormPage';
import { useFormat } from '@/lib/useFormat';
import { useSessionName } from '@/lib/useSessionName';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useRecording } from '@/stores/recorder.store';
import { EventVerdicts } from '../events/components/EventVerdicts';
import { BeatenRecords } from '../personal-records/components/BeatenRecords';
import { SessionRoutes } from '../routes/components/SessionRoutes';
import { useSummaryForm } from './hooks/useSummaryForm';

/** Going back keeps the finished recording. Only Save or Discard ends it. */
export function SummaryScreen(): ReactNode {
  // The last recording is held, so that the screen keeps its content while it slides away.
  const current = useRecording();
  const [recording, setRecording] = useState(current);
  if (current && current !== recording) setRecording(current);

  return recording && <Summary recording={recording} />;
}

function Summary({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation(['record', 'common']);
  const { recorder } = useAccount();
  const format = useFormat();
  const untitledName = useSessionName(recording);
  const { control, isSaving, failure, save, discard } = useSummaryForm();
  const { type, canSave, reachedTimeLimit } = recording;

  const { lines, figures } = useMemo(() => {
    const measurement = recorder.measure();
    return {
      lines: linesToDraw(measurement),
      figures: summariseSession(recording.type, measurement, recording.weightKg),
    };
  }, [recorder, recording]);

  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <View className="flex-row gap-3">
        <Button
          size="lg"
          variant="dangerSoft"
          label={t('common:discard')}
          onPress={discard}
          className="grow"
        />
        {canSave && (
          <Button
            size="lg"
            icon={Check}
            label={t('common:save')}
            isBusy={isSaving}
            onPress={save}
            className="grow-3"
          />
        )}
      </View>
    </>
  );

  return (
    <FormPage footer={footer}>
      {reachedTimeLimit && (
        <Notice
          icon={TimerOff}
          title={t('summary.timeLimit.title', { hours: millisecondsToHours(MAX_SESSION_MS) })}
          message={t('summary.timeLimit.message')}
        />
      )}
      {canSave ? (
        <FormField
          control={control}
          name="title"
          label={t('summary.titleField')}
          placeholder={untitledName}
          returnKeyType="done"
        />
      ) : (
        <Notice
          tone="warning"
          title={t('summary.tooShort.title')}
          message={t('summary.tooShort.message', {
            seconds: MIN_SESSION_SECONDS,
            distance: format.climb(MIN_SESSION_M).text,
          })}
        />
      )}
      <UnrankedNotice reason={figures.unrankedReason} />
      {canSave && <EventVerdicts recording={recording} />}
      {canSave && <BeatenRecords type={type} figures={figures} />}
      <MapCard lines={lines} className="min-h-40 flex-1" />
      <SessionOverview type={type} figures={figures} />
      {canSave && <SessionRoutes session={recording} suggestedName={untitledName} lines={lines} />}
    </FormPage>
  );
}
