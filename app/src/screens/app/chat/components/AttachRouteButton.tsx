import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { RouteChooserSheet } from '@/screens/app/routes/RouteChooser.sheet';
import type { Attachment } from '@/services/chat/unsent';
import { ShareRouteSheet } from '../ShareRoute.sheet';

interface AttachRouteButtonProps {
  onAttach(attachment: Attachment): void;
}

/** Leads through choosing a route, and then how much of it to share. */
export function AttachRouteButton({ onAttach }: AttachRouteButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);

  function open(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <>
      <IconButton icon={RouteIcon} label={t('composer.attach')} onPress={open} />
      <RouteChooserSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onChoose={({ id }) => setChosenId(id)}
      />
      {chosenId !== null && (
        <ShareRouteSheet routeId={chosenId} onAttach={onAttach} onClose={() => setChosenId(null)} />
      )}
    </>
  );
}
