import { ProfileScreen } from '@/screens/app/profile/Profile.screen';
import { SignInAgainScreen } from '@/screens/onboarding/SignInAgain.screen';
import type { ScreenTable } from './screen-table';

export type ProfileParams = {
  Profile: undefined;
  SignInAgain: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { component: ProfileScreen, title: (t) => t('profile:title') },
  SignInAgain: { component: SignInAgainScreen, title: (t) => t('onboarding:again.title') },
};
