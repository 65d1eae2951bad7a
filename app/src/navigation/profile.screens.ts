import { DeleteAccountScreen } from '@/screens/app/profile/DeleteAccount.screen';
import { PrivacyScreen } from '@/screens/app/profile/Privacy.screen';
import { ProfileScreen } from '@/screens/app/profile/Profile.screen';
import { SupportScreen } from '@/screens/app/profile/Support.screen';
import { SignInAgainScreen } from '@/screens/onboarding/SignInAgain.screen';
import type { ScreenTable } from './screen-table';

export type ProfileParams = {
  Profile: undefined;
  Support: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  SignInAgain: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { component: ProfileScreen, title: (t) => t('profile:title') },
  Support: { component: SupportScreen, title: (t) => t('profile:support.title') },
  Privacy: { component: PrivacyScreen, title: (t) => t('profile:privacy.title') },
  DeleteAccount: { component: DeleteAccountScreen, title: (t) => t('profile:deletion.title') },
  SignInAgain: { component: SignInAgainScreen, title: (t) => t('onboarding:again.title') },
};
