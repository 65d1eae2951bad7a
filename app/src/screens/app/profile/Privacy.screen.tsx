import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { ScrollPage } from '@/layouts/ScrollPage';
import { PointsCard } from './components/PointsCard';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const words = t('privacy', { returnObjects: true });
  return (
    <ScrollPage>
      <Text variant="section" className="px-1 py-2">
        {words.headline}
      </Text>
      <PointsCard icon={Lock} words={words.onlyYou} />
      <PointsCard icon={Users} words={words.groups} />
      <PointsCard icon={Globe} words={words.everyone} />
      <PointsCard icon={MapPin} words={words.location} />
      <PointsCard icon={Database} words={words.storage} />
    </ScrollPage>
  );
}
