import { useNavigation } from '@react-navigation/native';
import { EFFORT_DISTANCES_M, type ActivityType, type EffortName } from '@wayfellow/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import type { PersonalRecord } from '@/database/personal-records.table';
import { useFormat } from '@/lib/useFormat';

interface FastestRowProps {
  type: ActivityType;
  name: EffortName;
  best: PersonalRecord | undefined;
}

export function FastestRow({ type, name, best }: FastestRowProps): ReactNode {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const format = useFormat();
  const title = t(`records.name.${name}`);
  if (!best) return <Row title={title} tone="muted" value={t('records.notYet')} />;

  return (
    <Row
      title={title}
      detail={format.day(best.startedAt)}
      onPress={() => navigation.navigate('SessionDetail', { id: best.sessionId })}
      trailing={
        <View className="flex-row items-center gap-2">
          <View className="items-end">
            <Text
              variant="section"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              className="tabular-nums"
            >
              {format.clock(best.value).text}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
              {format.tempo(type, EFFORT_DISTANCES_M[name] / best.value).text}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="muted" />
        </View>
      }
    />
  );
}
