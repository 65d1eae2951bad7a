import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '@/components/SectionTitle';

/** Heads a list of active challenges, and leads to the ended ones. */
export function ActiveTitle({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  return (
    <SectionTitle
      title={t('list.active')}
      action={{
        label: t('list.seeEnded'),
        onPress: () => navigation.navigate('EndedChallenges', { groupId }),
      }}
    />
  );
}
