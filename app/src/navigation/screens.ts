import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { challengesScreens, type ChallengesParams } from './challenges.screens';
import { chatScreens, type ChatParams } from './chat.screens';
import { eventsScreens, type EventsParams } from './events.screens';
import { groupsScreens, type GroupsParams } from './groups.screens';
import { guidesScreens, type GuidesParams } from './guides.screens';
import { habitsScreens, type HabitsParams } from './habits.screens';
import { homeScreens, type HomeParams } from './home.screens';
import type { OnboardingParams } from './onboarding.screens';
import { profileScreens, type ProfileParams } from './profile.screens';
import { routesScreens, type RoutesParams } from './routes.screens';
import type { ScreenTable } from './screen-table';
import { sessionsScreens, type SessionsParams } from './sessions.screens';

type SignedInParams = ChallengesParams &
  ChatParams &
  EventsParams &
  GroupsParams &
  GuidesParams &
  HabitsParams &
  HomeParams &
  ProfileParams &
  RoutesParams &
  SessionsParams;

export const signedInScreens: ScreenTable<SignedInParams> = {
  ...challengesScreens,
  ...chatScreens,
  ...eventsScreens,
  ...groupsScreens,
  ...guidesScreens,
  ...habitsScreens,
  ...homeScreens,
  ...profileScreens,
  ...routesScreens,
  ...sessionsScreens,
};

export type StackParams = OnboardingParams & SignedInParams;
export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;
