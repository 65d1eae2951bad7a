import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/SectionTitle';
import { SessionRow } from '@/components/SessionRow';
import { useRecentSessions } from '@/stores/sessions.store';

const RECENT_COUNT = 3;

export function RecentSessions(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const sessions = useRecentSessions(RECENT_COUNT);

  if (sessions.length === 0) {
    return (
      <Card>
        <EmptyState icon={Footprints} title={t('recent.none')} message={t('recent.noneMessage')} />
      </Card>
    );
  }
  return (
    <View className="gap-3">
      <SectionTitle
        title={t('recent.title')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
        }}
      />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </View>
  );
}
