import type { Group } from '@wayfellow/server/schemas/group.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Segments } from '@/components/Segments';
import { LIMITED_TEXT_SCALE } from '@/components/Text';
import { FixedPage } from '@/layouts/FixedPage';
import { GroupChallengesTab } from '../../challenges/components/GroupChallengesTab';
import { ChatTab } from '../../chat/components/ChatTab';
import { GroupMenu } from './GroupMenu';
import { LeaderboardTab } from './LeaderboardTab';
import { MembersTab } from './MembersTab';

const TABS = ['chat', 'leaderboard', 'challenges', 'members'] as const;
const MIN_WIDTH_FOR_FULL_NAMES = 390;

export type GroupTab = (typeof TABS)[number];

interface GroupTabsProps {
  group: Group;
  tab: GroupTab;
  onTabChange(tab: GroupTab): void;
}

/** A group as its members see it. */
export function GroupTabs({ group, tab, onTabChange }: GroupTabsProps): ReactNode {
  const { t } = useTranslation('groups');
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, LIMITED_TEXT_SCALE);
  const names = width / labelScale < MIN_WIDTH_FOR_FULL_NAMES ? 'shortTabs' : 'tabs';
  return (
    <FixedPage>
      <GroupMenu group={group} onChooseAdmin={() => onTabChange('members')} />
      <View className="px-4 pt-3">
        <Segments
          label={t('tabs.label')}
          options={TABS.map((value) => ({ value, label: t(`${names}.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
      <View className="flex-1">
        {tab === 'chat' && <ChatTab groupId={group.id} />}
        {tab === 'leaderboard' && <LeaderboardTab groupId={group.id} />}
        {tab === 'challenges' && (
          <GroupChallengesTab groupId={group.id} isAdmin={group.myRole === 'admin'} />
        )}
        {tab === 'members' && <MembersTab group={group} />}
      </View>
    </FixedPage>
  );
}
