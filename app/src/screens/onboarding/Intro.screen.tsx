import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { PendingInviteNotice } from '@/screens/app/invites/components/PendingInviteNotice';
import { TrailArtwork } from './components/TrailArtwork';
import { useOffersPhone } from './hooks/useOffersPhone';

export function IntroScreen({ navigation }: ScreenProps<'Intro'>): ReactNode {
  const { t } = useTranslation('onboarding');
  const { top } = useSafeAreaInsets();
  // Asked now, so that the next screen opens with the right choices.
  useOffersPhone();

  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <ScrollPage
        footer={
          <Button
            label={t('intro.start')}
            size="lg"
            onPress={() => navigation.navigate('Contact')}
          />
        }
      >
        <View className="items-center pb-1">
          <Wordmark />
        </View>
        <PendingInviteNotice />
        <TrailArtwork />
        <View className="-mb-6 gap-2 pt-2">
          <Text variant="title" role="heading" className="text-center">
            {t('intro.headline')}
          </Text>
          <Text tone="muted" className="px-2 text-center">
            {t('intro.message')}
          </Text>
        </View>
      </ScrollPage>
    </View>
  );
}
