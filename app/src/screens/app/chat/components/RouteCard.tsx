import { clsx } from 'clsx';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TrackThumbnail } from '@/components/TrackThumbnail';
import { useIsCramped } from '@/lib/useIsCramped';
import type { Attachment } from '@/services/chat/unsent';
import { useSavedRoute } from '@/stores/routes.store';

const CARD_CLASSES = 'flex-row items-center gap-2.5 rounded-2xl bg-surface-secondary';

interface RouteCardProps {
  name: string;
  detail: string;
  thumbnail: string[];
}

export function RouteCard({ name, detail, thumbnail }: RouteCardProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View className={clsx(CARD_CLASSES, isCramped ? 'px-3' : 'pr-3')}>
      {!isCramped && <TrackThumbnail polylines={thumbnail} size={76} />}
      <View className="shrink py-2">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}

/** A route of mine that the group doesn't have yet. */
export function AttachmentCard({ routeId, wholeRoute }: Attachment): ReactNode {
  const { t } = useTranslation('chat');
  const route = useSavedRoute(routeId);
  if (!route) return <DeletedRouteCard />;

  const detail = t(wholeRoute ? 'share.whole' : 'share.endsHidden');
  return <RouteCard name={route.name} detail={detail} thumbnail={route.thumbnail} />;
}

export function DeletedRouteCard(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View className={clsx(CARD_CLASSES, 'p-3')}>
      <Icon icon={RouteOff} tone="muted" />
      <Text variant="detail" className="shrink">
        {t('routeDeleted')}
      </Text>
    </View>
  );
}
