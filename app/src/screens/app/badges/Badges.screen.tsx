import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { ScrollPage } from '@/layouts/ScrollPage';
import { isEarned, type UserBadge } from '@/services/habits/badges.service';
import { useBadges } from '@/stores/habits.store';
import { EarnedBadge } from './components/EarnedBadge';
import { LockedBadge } from './components/LockedBadge';

export function BadgesScreen(): ReactNode {
  const query = useBadges();
  return (
    <ScrollPage>
      <QueryView query={query}>{(badges) => <Collection badges={badges} />}</QueryView>
    </ScrollPage>
  );
}

function Collection({ badges }: { badges: UserBadge[] }): ReactNode {
  const { t } = useTranslation('habits');
  const earned = badges.filter(isEarned);
  const [nearest, ...further] = badges
    .filter((badge) => !isEarned(badge))
    .sort((a, b) => b.progress / b.target - a.progress / a.target);

  return (
    <>
      <OfflineNotice message={t('badges.offline')} />
      {nearest && (
        <View className="gap-3">
          <SectionTitle title={t('badges.nextUp')} />
          <RowGroup>
            <LockedBadge badge={nearest} artSize={80} />
          </RowGroup>
        </View>
      )}
      {earned.length > 0 && (
        <View className="gap-3">
          <SectionTitle title={t('badges.earned', { earned: earned.length, all: badges.length })} />
          <Card className="flex-row flex-wrap gap-x-0 gap-y-5 px-2 py-5">
            {earned.map((badge) => (
              <EarnedBadge key={badge.code} badge={badge} />
            ))}
          </Card>
        </View>
      )}
      {further.length > 0 && (
        <View className="gap-3">
          <SectionTitle title={t('badges.locked')} />
          <RowGroup>
            {further.map((badge) => (
              <LockedBadge key={badge.code} badge={badge} artSize={60} />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}
