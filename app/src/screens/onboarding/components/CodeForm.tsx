import { useMutation } from '@tanstack/react-query';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '@wayfellow/core';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormPage } from '@/layouts/FormPage';
import { describeFailure } from '@/lib/describe-failure';
import { isApiFailure } from '@/services/api/api-error';
import { useWayfellow } from '@/stores/wayfellow.store';
import { CodeInput } from './CodeInput';
import { Prompt } from './Prompt';
import { ResendButton } from './ResendButton';

/** The right code signs the user in, which is what takes this form off the screen. */
export function CodeForm({ contact }: { contact: string }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { auth } = useWayfellow();
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: (typed: string) => auth.verifyCode(contact, typed),
    onError(error) {
      // A code that never reached the server may be right, so it stays for another try.
      if (isApiFailure(error, 'refused', 'rateLimited')) setCode('');
    },
  });

  function changeCode(typed: string): void {
    if (verify.isPending) return;
    setCode(typed);
    if (typed.length === CODE_LENGTH) verify.mutate(typed);
    else verify.reset();
  }

  const label = t('code.label', { length: CODE_LENGTH });
  return (
    <FormPage
      footer={
        <Button
          label={t('code.verify')}
          size="lg"
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verify.isPending}
          onPress={() => verify.mutate(code)}
        />
      }
    >
      <Prompt headline={t('code.headline')} message={t('code.message', { contact })} />
      <Field
        label={label}
        hint={t('code.hint', { minutes: millisecondsToMinutes(CODE_LIFETIME_MS) })}
        error={verify.isError ? describeFailure(verify.error) : undefined}
      >
        <CodeInput label={label} value={code} isInvalid={verify.isError} onChange={changeCode} />
      </Field>
      <ResendButton contact={contact} onSent={() => changeCode('')} />
    </FormPage>
  );
}
