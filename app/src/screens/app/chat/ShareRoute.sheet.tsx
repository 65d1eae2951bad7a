import { decodeLine, MAX_LINE_POINTS, thinLines } from '@wayfellow/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MapCard } from '@/components/MapCard';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import type { Attachment } from '@/services/chat/unsent';
import { useRoutePreview } from '@/stores/chat.store';
import { useRouteLines, useSavedRoute } from '@/stores/routes.store';

const EXTENTS = ['endsHidden', 'whole'] as const;

interface ShareRouteSheetProps {
  routeId: string;
  onAttach(attachment: Attachment): void;
  onClose(): void;
}

/** Shows what the group would get of a route, before it is attached. */
export function ShareRouteSheet({ routeId, onAttach, onClose }: ShareRouteSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const [extent, setExtent] = useState<(typeof EXTENTS)[number]>('endsHidden');
  const route = useSavedRoute(routeId);
  const wholeLines = useRouteLines(routeId);
  const { data: pieces, isFetching } = useRoutePreview(routeId);
  const trimmedLines = useMemo(
    () => thinLines((pieces ?? []).map(decodeLine), MAX_LINE_POINTS),
    [pieces],
  );
  if (!route) return null;

  const wholeRoute = extent === 'whole';
  const isAllHidden = !wholeRoute && pieces?.length === 0;

  function explanation(): ReactNode {
    if (wholeRoute) return <Notice tone="warning" message={t('share.about.whole')} />;
    if (isAllHidden) return <Notice tone="warning" message={t('share.about.allHidden')} />;
    const message = t(pieces || isFetching ? 'share.about.endsHidden' : 'share.about.noPreview');
    return <Notice icon={EyeOff} message={message} />;
  }

  function attach(): void {
    onClose();
    onAttach({ routeId, wholeRoute });
  }

  return (
    <Sheet isOpen onClose={onClose} title={route.name}>
      <Segments
        label={t('share.extent')}
        options={EXTENTS.map((value) => ({ value, label: t(`share.${value}`) }))}
        value={extent}
        onChange={setExtent}
      />
      {/* A map that took touches would fight the sheet for them. */}
      <View pointerEvents="none">
        <MapCard
          lines={wholeRoute ? wholeLines : trimmedLines}
          guide={wholeLines}
          className="h-52"
        />
      </View>
      {explanation()}
      <Button label={t('share.attach')} size="lg" isDisabled={isAllHidden} onPress={attach} />
    </Sheet>
  );
}
