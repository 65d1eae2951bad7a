import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { homeScreens, type HomeParams } from './home.screens';
import type { OnboardingParams } from './onboarding.screens';
import { profileScreens, type ProfileParams } from './profile.screens';
import type { ScreenTable } from './screen-table';
import { sessionsScreens, type SessionsParams } from './sessions.screens';

type SignedInParams = HomeParams & ProfileParams & SessionsParams;

export const signedInScreens: ScreenTable<SignedInParams> = {
  ...homeScreens,
  ...profileScreens,
  ...sessionsScreens,
};

export type StackParams = OnboardingParams & SignedInParams;
export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
