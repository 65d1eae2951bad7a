import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { sessionTitleSchema } from '@wayfellow/core';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirm } from '@/components/Confirm';
import { useSubmit } from '@/components/useSubmit';
import { useToasts } from '@/components/useToasts';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';

const summarySchema = z.object({ title: sessionTitleSchema });

interface SummaryForm {
  control: Control<z.infer<typeof summarySchema>>;
  isSaving: boolean;
  failure: string | undefined;
  save(): void;
  discard(): void;
}

/** Saves or discards the finished recording, and then leads to Home. */
export function useSummaryForm(): SummaryForm {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { recorder } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();
  const form = useForm({ resolver: zodResolver(summarySchema), defaultValues: { title: '' } });

  function ask(question: 'discard' | 'leave'): Promise<boolean> {
    return confirm({
      title: t(`summary.${question}.title`),
      message: t(`summary.${question}.message`),
      confirmLabel: t(`summary.${question}.confirm`),
    });
  }

  function goHome(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  async function discard(): Promise<void> {
    if (!(await ask('discard'))) return;
    recorder.discard();
    goHome();
  }

  const { submit, isSubmitting, failure } = useSubmit(form, ({ title }) => {
    recorder.save(title);
    toast.success(t('summary.saved'));
    goHome();
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const isSavedOrDiscarded = recorder.store.getState().recording === null;
    if (isSavedOrDiscarded || (await ask('leave'))) navigation.dispatch(data.action);
  });

  return {
    control: form.control,
    isSaving: isSubmitting,
    failure,
    save: submit,
    discard: () => attempt(discard),
  };
}
