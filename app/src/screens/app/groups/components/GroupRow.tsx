import { useNavigation } from '@react-navigation/native';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useIsCramped } from '@/lib/useIsCramped';
import { GroupEmblem } from './GroupEmblem';

interface GroupRowProps {
  group: Group;
  /** Goes before the number of members. */
  fact: string;
  trailing?: ReactNode;
}

export function GroupRow({ group, fact, trailing }: GroupRowProps): ReactNode {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  return (
    <RowGroup>
      <Row
        leading={!isCramped && <GroupEmblem group={group} />}
        title={group.name}
        detail={`${fact} · ${t('memberCount', { count: group.memberCount })}`}
        trailing={trailing}
        onPress={() => navigation.navigate('Group', { id: group.id })}
      />
    </RowGroup>
  );
}
