import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '@/stores/wayfellow.store';
import { Notice } from './Notice';

/** Draws nothing unless the server has stopped accepting this phone's token. */
export function SignInAgainNotice(): ReactNode {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { needsSignIn } = useSignIn();
  if (!needsSignIn) return null;

  return (
    <Notice
      tone="warning"
      title={t('again.noticeTitle')}
      message={t('again.notice')}
      action={{ label: t('again.title'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
