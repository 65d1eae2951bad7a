import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { describeFailure } from '@/lib/describe-failure';
import type { ScreenProps } from '@/navigation/screens';
import { useUser } from '@/stores/account.store';
import { useSignIn } from '@/stores/wayfellow.store';
import { CodeForm } from './components/CodeForm';
import { Prompt } from './components/Prompt';
import { useSendCode } from './hooks/useSendCode';

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactNode {
  const { t } = useTranslation('onboarding');
  const { contact } = useUser();
  const { needsSignIn } = useSignIn();
  const sendCode = useSendCode();

  useEffect(() => {
    if (!needsSignIn) navigation.goBack();
  }, [needsSignIn, navigation]);

  if (sendCode.isSuccess) return <CodeForm contact={contact} />;

  return (
    <ScrollPage
      footer={
        <Button
          label={t('contact.send')}
          size="lg"
          isBusy={sendCode.isPending}
          onPress={() => sendCode.mutate(contact)}
        />
      }
    >
      <Prompt headline={t('again.headline')} message={t('again.message', { contact })} />
      {sendCode.isError && <Notice tone="danger" message={describeFailure(sendCode.error)} />}
    </ScrollPage>
  );
}
