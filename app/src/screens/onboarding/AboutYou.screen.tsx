import { zodResolver } from '@hookform/resolvers/zod';
import { UNIT_SYSTEMS, type Units } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useSubmit } from '@/components/useSubmit';
import { FormPage } from '@/layouts/FormPage';
import { TopSlab } from '@/navigation/components/TopSlab';
import { useSignOut } from '@/screens/app/profile/hooks/useSignOut';
import { useAccount } from '@/stores/account.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { aboutYouSchema } from './about-you.schema';
import { Prompt } from './components/Prompt';

export function AboutYouScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'profile']);
  const { device } = useWayfellow();
  const { profile } = useAccount();
  const signOut = useSignOut();
  const localUnits: Units = device.locale.region() === 'US' ? 'imperial' : 'metric';
  const form = useForm({
    resolver: zodResolver(aboutYouSchema),
    defaultValues: { displayName: '', units: localUnits, weight: '' },
  });
  const { value: units, onChange: setUnits } = useController({
    control: form.control,
    name: 'units',
  }).field;
  const { submit, failure } = useSubmit(form, ({ weight, ...details }) =>
    profile.update({ ...details, weightKg: weight }),
  );

  return (
    <>
      <TopSlab>
        <Text
          variant="section"
          role="heading"
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="flex-1 pl-1"
        >
          {t('about.title')}
        </Text>
        <TextButton label={t('profile:signOut.action')} onPress={signOut} />
      </TopSlab>
      <FormPage footer={<Button label={t('about.finish')} size="lg" onPress={submit} />}>
        <Prompt headline={t('about.headline')} message={t('about.message')} />
        <FormField
          control={form.control}
          name="displayName"
          label={t('about.name')}
          hint={t('about.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
        />
        <Field label={t('about.units')} hint={t(`about.${units}.hint`)}>
          <Segments
            label={t('about.units')}
            options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`about.${value}.name`) }))}
            value={units}
            onChange={setUnits}
          />
        </Field>
        <FormField
          control={form.control}
          name="weight"
          label={t(`about.${units}.weight`)}
          hint={t('about.weightHint')}
          inputMode="decimal"
        />
        {failure !== undefined && <Notice tone="danger" message={failure} />}
      </FormPage>
    </>
  );
}
