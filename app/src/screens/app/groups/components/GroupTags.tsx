import { localDateOf } from '@wayfellow/core';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import { clsx } from 'clsx';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/lib/useFormat';

const VISIBILITY_ICONS = { public: Globe, private: Lock };

export function GroupTags({ group, className }: { group: Group; className?: string }): ReactNode {
  const { visibility, memberCount, createdAt } = group;
  const { t } = useTranslation('groups');
  const format = useFormat();
  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', className)}>
      <Tag icon={VISIBILITY_ICONS[visibility]} label={t(`visibility.${visibility}`)} />
      <Tag icon={Users} label={t('memberCount', { count: memberCount })} />
      <Tag label={t('since', { month: format.month(localDateOf(Date.parse(createdAt))) })} />
    </View>
  );
}
