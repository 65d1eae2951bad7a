import { useNavigation } from '@react-navigation/native';
import { localDateOf } from '@wayfellow/core';
import type { Group, Member } from '@wayfellow/server/schemas/group.schema';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { ReportSheet, type ReportTarget } from '@/components/ReportSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { nameOf } from '@/lib/name-of';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useAccount } from '@/stores/account.store';
import { useMembers } from '@/stores/groups.store';
import { useIsLastAdmin } from '../hooks/useIsLastAdmin';
import { GroupTags } from './GroupTags';
import { MemberMenu } from './MemberMenu';

export function MembersTab({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { id: myId } = useAccount();
  const query = useMembers(group.id);
  const isLastAdmin = useIsLastAdmin(group.id);
  const [chosen, setChosen] = useState<Member | null>(null);
  const [reported, setReported] = useState<ReportTarget | null>(null);
  const isAdmin = group.myRole === 'admin';
  const canStepDown = isAdmin && !isLastAdmin;

  const header = (
    <>
      <OfflineNotice message={t('member.offline')} />
      <Card>
        {group.description !== '' && <Text>{group.description}</Text>}
        <GroupTags group={group} />
        {isAdmin && (
          <Button
            icon={UserPlus}
            label={t('menu.invite')}
            onPress={() =>
              navigation.navigate('Invite', { groupId: group.id, groupName: group.name })
            }
          />
        )}
      </Card>
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        keyOf={({ userId }) => userId}
        header={header}
        renderItem={(member) => {
          const isMe = member.userId === myId;
          const hasMenu = !isMe || canStepDown;
          return (
            <MemberRow
              member={member}
              isMe={isMe}
              onPress={hasMenu ? () => setChosen(member) : undefined}
            />
          );
        }}
      />
      {chosen && (
        <MemberMenu
          group={group}
          member={chosen}
          onReport={setReported}
          onClose={() => setChosen(null)}
        />
      )}
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}

interface MemberRowProps {
  member: Member;
  isMe: boolean;
  onPress?(): void;
}

function MemberRow({ member, isMe, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const format = useFormat();
  const isCramped = useIsCramped();
  const name = nameOf(member);
  const isAdmin = member.role === 'admin';
  const menuIcon = onPress && <Icon icon={Ellipsis} tone="muted" />;

  return (
    <RowGroup>
      <Row
        leading={!isCramped && <Avatar name={member.displayName} size={40} />}
        title={isMe ? t('common:nameOfMine', { name }) : name}
        value={isAdmin && isCramped ? t('admin') : undefined}
        detail={t('since', { month: format.month(localDateOf(Date.parse(member.joinedAt))) })}
        trailing={isAdmin && !isCramped ? <Tag label={t('admin')} tone="accent" /> : menuIcon}
        onPress={onPress}
      />
    </RowGroup>
  );
}
