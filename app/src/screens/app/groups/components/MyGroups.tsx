import { useNavigation } from '@react-navigation/native';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/ActionTile';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { UnreadBadge } from '@/components/UnreadBadge';
import { EnterCodeSheet } from '@/screens/app/invites/EnterCode.sheet';
import { useUnreadCount } from '@/stores/chat.store';
import { useMyGroups } from '@/stores/groups.store';
import { GroupRow } from './GroupRow';

export function MyGroups({ onFindNearby }: { onFindNearby(): void }): ReactNode {
  const { t } = useTranslation(['groups', 'invites']);
  const navigation = useNavigation();
  const query = useMyGroups();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const header = (
    <>
      <OfflineNotice />
      <View className="flex-row gap-3">
        <ActionTile
          icon={Plus}
          label={t('form.newTitle')}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <ActionTile
          icon={Ticket}
          label={t('invites:enter.title')}
          onPress={() => setIsEnteringCode(true)}
        />
        <ActionTile
          icon={UserPlus}
          label={t('invites:inviteFriends')}
          onPress={() => navigation.navigate('Invite')}
        />
      </View>
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(group) => <MyGroupRow group={group} />}
        header={header}
        empty={
          <EmptyState
            icon={Users}
            title={t('mine.empty.title')}
            message={t('mine.empty.message')}
            action={{ label: t('mine.empty.action'), onPress: onFindNearby }}
          />
        }
      />
      <EnterCodeSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </>
  );
}

function MyGroupRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const unread = useUnreadCount(group.id);
  return (
    <GroupRow
      group={group}
      fact={t(`visibility.${group.visibility}`)}
      trailing={unread > 0 ? <UnreadBadge count={unread} /> : undefined}
    />
  );
}
