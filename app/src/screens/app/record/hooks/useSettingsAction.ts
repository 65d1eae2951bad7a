import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/action';
import { useAttempt } from '@/lib/useAttempt';
import { useWayfellow } from '@/stores/wayfellow.store';

/** A link to the app's page in the phone's Settings. */
export function useSettingsAction(): Action {
  const { t } = useTranslation('record');
  const { links } = useWayfellow().device;
  const attempt = useAttempt();
  return { label: t('access.openSettings'), onPress: () => attempt(() => links.openSettings()) };
}
