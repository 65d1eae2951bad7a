import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { BlockedAccess } from '../hooks/useLocationAccess';
import { useSettingsAction } from '../hooks/useSettingsAction';

const ICONS = { denied: MapPinOff, approximate: Crosshair, switchedOff: LocateOff };

interface LocationBlockedProps {
  access: BlockedAccess;
  /** Android's quick settings switch location on without the app ever leaving the foreground. */
  onCheckAgain(): void;
}

export function LocationBlocked({ access, onCheckAgain }: LocationBlockedProps): ReactNode {
  const { t } = useTranslation('record');
  const settings = useSettingsAction();
  return (
    <ScrollPage
      footer={
        <>
          <Button size="lg" {...settings} />
          <Button variant="ghost" label={t('access.checkAgain')} onPress={onCheckAgain} />
        </>
      }
    >
      <EmptyState
        icon={ICONS[access]}
        tone="warning"
        title={t(`access.${access}.title`)}
        message={t(`access.${access}.message`)}
      />
    </ScrollPage>
  );
}
