import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useToasts } from '@/components/useToasts';
import { useAttempt } from '@/lib/useAttempt';
import { useWayfellow } from '@/stores/wayfellow.store';

interface ShareButtonsProps {
  url: string;
  groupName?: string;
}

export function ShareButtons({ url, groupName }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation('invites');
  const { sharing } = useWayfellow().device;
  const attempt = useAttempt();
  const toast = useToasts();
  const message = groupName
    ? t('message.group', { name: groupName, url })
    : t('message.app', { url });

  async function copy(): Promise<void> {
    await sharing.copy(url);
    toast.success(t('copied'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        size="lg"
        icon={Copy}
        label={t('copy')}
        onPress={() => attempt(copy)}
        className="grow px-3"
      />
      <Button
        size="lg"
        icon={Share}
        label={t('share')}
        onPress={() => attempt(() => sharing.share(message))}
        className="grow px-3"
      />
    </View>
  );
}
