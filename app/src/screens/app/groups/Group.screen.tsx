import Lock from 'lucide-react-native/icons/lock';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/QueryView';
import { GonePage } from '@/layouts/GonePage';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useGroup } from '@/stores/groups.store';
import { GroupPreview } from './components/GroupPreview';
import { GroupTabs } from './components/GroupTabs';

/** A member sees the tabs and anyone else the preview, so joining or removal swaps them in place. */
export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactNode {
  const { id, tab = 'chat' } = route.params;
  const { t } = useTranslation('groups');
  const { groups } = useAccount();
  const query = useGroup(id);
  const title = query.data?.myRole ? query.data.name : t('group');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const gone = (
    <GonePage
      icon={Lock}
      title={t('gone.title')}
      message={t('gone.message')}
      backLabel={t('gone.action')}
      backTo="Groups"
    />
  );

  return (
    <QueryView key={id} query={query}>
      {(group) => {
        if (!group) return gone;
        if (!group.myRole) return <GroupPreview group={group} onJoin={() => groups.join(id)} />;
        return (
          <GroupTabs
            group={group}
            tab={tab}
            onTabChange={(chosen) => navigation.setParams({ tab: chosen })}
          />
        );
      }}
    </QueryView>
  );
}
