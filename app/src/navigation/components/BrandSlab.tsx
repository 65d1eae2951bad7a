import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Wordmark } from '@/components/Wordmark';
import { useUser } from '@/stores/account.store';
import { TopSlab } from './TopSlab';

export function BrandSlab(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { displayName } = useUser();
  return (
    <TopSlab>
      <View className="flex-1 pl-1">
        <Wordmark />
      </View>
      <Pressable
        role="button"
        aria-label={t('title')}
        onPress={() => navigation.navigate('Profile')}
        className="active:opacity-60"
      >
        <Avatar name={displayName} />
      </Pressable>
    </TopSlab>
  );
}
