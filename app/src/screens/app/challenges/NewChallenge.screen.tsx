import { zodResolver } from '@hookform/resolvers/zod';
import {
  ACTIVITY_TYPES,
  CHALLENGE_KINDS,
  type ChallengeDraft,
  type ChallengeKind,
} from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Segments } from '@/components/Segments';
import { SelectField } from '@/components/SelectField';
import { SubmitPage } from '@/layouts/SubmitPage';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { useUser } from '@/stores/account.store';
import { useSetChallenge } from '@/stores/challenges.store';
import { challengeFormSchema, TEMPLATE_TARGETS, templateFor } from './challenge-form';
import { TargetFields } from './components/TargetFields';

export function NewChallengeScreen({ navigation, route }: ScreenProps<'NewChallenge'>): ReactNode {
  const { t } = useTranslation(['challenges', 'activity']);
  const { units } = useUser();
  const now = useNow();
  const setChallenge = useSetChallenge();
  const { kind: template, groupId } = route.params;
  const scope = groupId === undefined ? 'solo' : 'group';

  const form = useForm({
    resolver: zodResolver(challengeFormSchema(units, now, groupId)),
    defaultValues: templateFor(template, now),
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: activityType, onChange: setActivityType } = useController({
    control,
    name: 'activityType',
  }).field;

  async function create(draft: ChallengeDraft): Promise<void> {
    const { id } = await setChallenge.mutateAsync(draft);
    if (navigation.isFocused()) navigation.replace('ChallengeDetail', { id });
  }

  function changeKind(chosen: ChallengeKind): void {
    if (chosen === kind) return;
    form.setValue('targetValue', TEMPLATE_TARGETS[chosen]);
    form.clearErrors();
    setKind(chosen);
  }

  return (
    <SubmitPage form={form} submitLabel={t(`form.submit.${scope}`)} onSubmit={create}>
      <OfflineNotice message={t('form.offline')} />
      <SelectField
        label={t('form.kind')}
        hint={t(`form.kindHints.${kind}`)}
        options={CHALLENGE_KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <Field label={t('form.activity')}>
        <Segments
          label={t('form.activity')}
          options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity:type.${value}`) }))}
          value={activityType}
          onChange={setActivityType}
        />
      </Field>
      <TargetFields key={kind} control={control} />
      {scope === 'group' && <Notice message={t('form.forGroup')} />}
    </SubmitPage>
  );
}
