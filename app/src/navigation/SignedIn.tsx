import type { ReactNode } from 'react';
import { AboutYouScreen } from '@/screens/onboarding/AboutYou.screen';
import { useUser } from '@/stores/account.store';
import { useStepCounting } from '@/stores/habits.store';
import { useRecordingState } from '@/stores/recorder.store';
import { recordingScreenFor } from './recording-screen';
import { signedInScreens } from './screens';
import { StackNavigator } from './StackNavigator';

export function SignedIn(): ReactNode {
  const { displayName } = useUser();
  const recordingState = useRecordingState();
  useStepCounting();
  if (displayName === null) return <AboutYouScreen />;

  return (
    <StackNavigator
      screens={signedInScreens}
      openAtFirst={recordingState ? ['Tabs', recordingScreenFor(recordingState)] : ['Tabs']}
    />
  );
}
