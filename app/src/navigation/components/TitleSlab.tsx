import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { TopSlab } from './TopSlab';

export function TitleSlab({ back, navigation, options }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const canGoBack = back !== undefined;
  return (
    <TopSlab>
      {canGoBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={navigation.goBack} />}
      <Text
        variant="section"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="flex-1"
      >
        {options.title}
      </Text>
      <View className="flex-row items-center gap-2">{options.headerRight?.({ canGoBack })}</View>
    </TopSlab>
  );
}
