import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useUser } from '@/stores/account.store';

export function Identity(): ReactNode {
  const { t } = useTranslation('profile');
  const { displayName, contact, isOrganiser } = useUser();
  return (
    <View className="items-center gap-3 py-2">
      <Avatar name={displayName} size={88} />
      <View className="w-full gap-0.5">
        <Text variant="title" className="text-center text-2xl">
          {displayName}
        </Text>
        <Text tone="muted" className="text-center">
          {contact}
        </Text>
      </View>
      {isOrganiser && <Tag tone="warning" label={t('organiser')} />}
    </View>
  );
}
