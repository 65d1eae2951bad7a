import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { PersonalRecord } from '@/database/personal-records.table';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useRecordValue } from '../hooks/useRecordValue';

const ICONS = { longest: Route, climb: Mountain };

interface RecordTileProps {
  name: keyof typeof ICONS;
  best: PersonalRecord | undefined;
}

export function RecordTile({ name, best }: RecordTileProps): ReactNode {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const format = useFormat();
  const valueOf = useRecordValue();
  const isCramped = useIsCramped();

  return (
    <View className={isCramped ? undefined : 'flex-1'}>
      <Card
        className="items-center gap-2 px-3"
        onPress={best && (() => navigation.navigate('SessionDetail', { id: best.sessionId }))}
      >
        <IconDisc icon={ICONS[name]} tone={best ? 'accent' : 'muted'} />
        <View className="w-full flex-row">
          <Figure
            size={28}
            label={t(`records.name.${name}`)}
            quantity={valueOf(name, best?.value ?? 0)}
          />
        </View>
        <Text variant="caption" className="text-center">
          {best ? format.day(best.startedAt) : t('records.notYet')}
        </Text>
      </Card>
    </View>
  );
}
