import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { ScrollPage } from '@/layouts/ScrollPage';

interface BackgroundExplanationProps {
  isBusy: boolean;
  onAnswer(isWanted: boolean): void;
}

/** Comes before the system's question, as both app stores require. */
export function BackgroundExplanation({ isBusy, onAnswer }: BackgroundExplanationProps): ReactNode {
  const { t } = useTranslation('record');
  return (
    <ScrollPage
      footer={
        <>
          <Text
            variant="detail"
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            className="pb-1 text-center"
          >
            {t('background.howTo')}
          </Text>
          <Button
            size="lg"
            label={t('background.allow')}
            isBusy={isBusy}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="ghost"
            label={t('background.notNow')}
            isDisabled={isBusy}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <EmptyState
        icon={Smartphone}
        title={t('background.title')}
        message={t('background.message')}
      />
    </ScrollPage>
  );
}
