import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  linesToDraw,
  MAX_SESSION_MS,
  MIN_SESSION_M,
  MIN_SESSION_SECONDS,
  sessionTitleSchema,
  summariseSession,
} from '@wayfellow/core';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { FormField } from '@/components/FormField';
import { MapCard } from '@/components/MapCard';
import { Notice } from '@/components/Notice';
import { SessionOverview } from '@/components/SessionOverview';
import { useSubmit } from '@/components/useSubmit';
import { useToasts } from '@/components/useToasts';
import { FormPage } from '@/layouts/FormPage';
import { useAttempt } from '@/lib/useAttempt';
import { useFormat } from '@/lib/useFormat';
import { useSessionName } from '@/lib/useSessionName';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useRecording } from '@/stores/recorder.store';

const summarySchema = z.object({ title: sessionTitleSchema });

/** Going back keeps the finished recording. Only Save or Discard ends it. */
export function SummaryScreen(): ReactNode {
  // Held in state, so that the screen keeps its content while it slides away after Save.
  const [recording] = useState(useRecording());
  return recording && <Summary recording={recording} />;
}

function Summary({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation(['record', 'common']);
  const navigation = useNavigation();
  const { recorder } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();
  const format = useFormat();
  const untitledName = useSessionName(recording);
  const { type, weightKg, canSave, reachedTimeLimit } = recording;

  const [{ lines, figures }] = useState(() => {
    const measurement = recorder.measure();
    return {
      lines: linesToDraw(measurement),
      figures: summariseSession(type, measurement, weightKg),
    };
  });

  function goHome(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  const form = useForm({ resolver: zodResolver(summarySchema), defaultValues: { title: '' } });
  const { submit, isSubmitting, failure } = useSubmit(form, ({ title }) => {
    recorder.save(title);
    toast.success(t('summary.saved'));
    goHome();
  });

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('summary.discard.title'),
      message: t('summary.discard.message'),
      confirmLabel: t('summary.discard.confirm'),
    });
    if (!isConfirmed) return;
    recorder.discard();
    goHome();
  }

  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <View className="flex-row gap-3">
        <Button
          size="lg"
          variant="dangerSoft"
          label={t('common:discard')}
          onPress={() => attempt(discard)}
          className="grow"
        />
        {canSave && (
          <Button
            size="lg"
            icon={Check}
            label={t('common:save')}
            isBusy={isSubmitting}
            onPress={submit}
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
          control={form.control}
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
      <MapCard lines={lines} className="min-h-40 flex-1" />
      <SessionOverview type={type} figures={figures} />
    </FormPage>
  );
}
