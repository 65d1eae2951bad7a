import { zodResolver } from '@hookform/resolvers/zod';
import { parseContact, type ContactType } from '@wayfellow/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Segments } from '@/components/Segments';
import { useSubmit } from '@/components/useSubmit';
import { FormPage } from '@/layouts/FormPage';
import type { ScreenProps } from '@/navigation/screens';
import { useWayfellow } from '@/stores/wayfellow.store';
import { Prompt } from './components/Prompt';
import { useOffersPhone } from './hooks/useOffersPhone';

const CONTACT_TYPES: ContactType[] = ['email', 'phone'];
const KEYPADS = { email: 'email', phone: 'tel' } as const;
/** Every contact is malformed while it is being typed, so the error waits for a pause. */
const TYPING_PAUSE_MS = 700;

export function ContactScreen({ navigation }: ScreenProps<'Contact'>): ReactNode {
  const { t } = useTranslation('onboarding');
  const { auth, device } = useWayfellow();
  const offersPhone = useOffersPhone();
  const [chosenType, setChosenType] = useState<ContactType>('email');
  const type = offersPhone ? chosenType : 'email';

  const typedContact = z
    .string()
    .overwrite((typed) => {
      const parsed = parseContact(typed, device.locale.region());
      return parsed?.type === type ? parsed.contact : '';
    })
    .min(1, t(`contact.${type}.malformed`));
  const form = useForm({
    resolver: zodResolver(z.object({ contact: typedContact })),
    defaultValues: { contact: '' },
    mode: 'onChange',
    delayError: TYPING_PAUSE_MS,
  });
  const { submit, isSubmitting, failure } = useSubmit(form, async ({ contact }) => {
    await auth.requestCode(contact);
    navigation.navigate('Code', { contact });
  });

  function chooseType(chosen: ContactType): void {
    if (chosen === type) return;
    setChosenType(chosen);
    form.reset();
  }

  return (
    <FormPage
      footer={
        <Button
          label={t('contact.send')}
          size="lg"
          isDisabled={!form.formState.isValid}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Prompt headline={t(`contact.${type}.headline`)} message={t('contact.message')} />
      {offersPhone && (
        <Segments
          label={t('contact.method')}
          options={CONTACT_TYPES.map((value) => ({ value, label: t(`contact.${value}.tab`) }))}
          value={type}
          onChange={chooseType}
        />
      )}
      <FormField
        // A field that has the focus keeps its keypad, so each type gets a field of its own.
        key={type}
        control={form.control}
        name="contact"
        label={t(`contact.${type}.label`)}
        hint={t(`contact.${type}.hint`)}
        inputMode={KEYPADS[type]}
        autoComplete={KEYPADS[type]}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure === undefined ? (
        <OfflineNotice message={t('contact.offline')} />
      ) : (
        <Notice tone="danger" message={failure} />
      )}
    </FormPage>
  );
}
