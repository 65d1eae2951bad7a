import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '@/components/Confirm';
import { CrashBoundary } from '@/components/CrashBoundary';
import { i18n } from '@/locales/i18n';
import { SignedIn } from '@/navigation/SignedIn';
import { SignedOut } from '@/navigation/SignedOut';
import type { Wayfellow } from '@/services/wayfellow';
import { AccountProvider } from '@/stores/account.store';
import { useLaunchLink } from '@/stores/invites.store';
import { useThemeAtLaunch } from '@/stores/theme.store';
import { useSignIn, WayfellowProvider } from '@/stores/wayfellow.store';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

export function App({ wayfellow }: { wayfellow: Wayfellow }): ReactNode {
  useThemeAtLaunch(wayfellow.device.preferences);
  const [hasFonts, fontError] = useFonts(FONTS);
  // The splash screen stays until something is drawn. If the fonts fail, the system's will do.
  if (!hasFonts && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <HeroUINativeProvider config={HERO_UI_CONFIG}>
              <StatusBar style="auto" />
              <CrashBoundary>
                <ConfirmProvider>
                  <WayfellowProvider wayfellow={wayfellow}>
                    <Screens />
                  </WayfellowProvider>
                </ConfirmProvider>
              </CrashBoundary>
            </HeroUINativeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactNode {
  useLaunchLink();
  const { account } = useSignIn();
  if (!account) return <SignedOut />;

  return (
    <AccountProvider key={account.id} account={account}>
      <SignedIn />
    </AccountProvider>
  );
}
