import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageFooter } from '@/layouts/PageFooter';
import { ActiveTitle } from './ActiveTitle';
import { ChallengeList } from './ChallengeList';

interface GroupChallengesTabProps {
  groupId: string;
  isAdmin: boolean;
}

export function GroupChallengesTab({ groupId, isAdmin }: GroupChallengesTabProps): ReactNode {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const emptyMessage = t(isAdmin ? 'list.noneForAdmin' : 'list.noneForMember');

  return (
    <>
      <View className="flex-1">
        <ChallengeList
          show="active"
          groupId={groupId}
          header={<ActiveTitle groupId={groupId} />}
          empty={<EmptyState icon={Target} title={t('list.none')} message={emptyMessage} />}
        />
      </View>
      {isAdmin && (
        <PageFooter>
          <Button
            label={t('form.title')}
            icon={Plus}
            onPress={() => navigation.navigate('NewChallenge', { kind: 'distance', groupId })}
          />
        </PageFooter>
      )}
    </>
  );
}
