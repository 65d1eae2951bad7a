import { useTranslation } from 'react-i18next';
import type { TrackMapProps } from '@/device/views';

/** What a screen reader says of a route map, whichever view draws it. */
export function useTrackLabel({ guide = [], isLive }: TrackMapProps): string {
  const { t } = useTranslation('map');
  if (guide.length > 0) return t('guided');
  return isLive ? t('live') : t('route');
}
