import { CodeScreen } from '@/screens/onboarding/Code.screen';
import { ContactScreen } from '@/screens/onboarding/Contact.screen';
import { IntroScreen } from '@/screens/onboarding/Intro.screen';
import type { ScreenTable } from './screen-table';

export type OnboardingParams = {
  Intro: undefined;
  Contact: undefined;
  Code: { contact: string };
};

export const onboardingScreens: ScreenTable<OnboardingParams> = {
  Intro: { component: IntroScreen, title: (t) => t('appName'), options: { headerShown: false } },
  Contact: { component: ContactScreen, title: (t) => t('onboarding:contact.title') },
  Code: { component: CodeScreen, title: (t) => t('onboarding:code.title') },
};
