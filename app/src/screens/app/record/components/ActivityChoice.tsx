import { ACTIVITY_TYPES, type ActivityType } from '@wayfellow/core';
import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';

interface ActivityChoiceProps {
  value: ActivityType;
  onChange(type: ActivityType): void;
}

export function ActivityChoice({ value, onChange }: ActivityChoiceProps): ReactNode {
  const { t } = useTranslation(['record', 'activity']);
  return (
    <View role="radiogroup" aria-label={t('picker.activity')} className="flex-row gap-3">
      {ACTIVITY_TYPES.map((type) => {
        const isChosen = type === value;
        const tone = isChosen ? 'accent' : 'muted';
        return (
          <Pressable
            key={type}
            role="radio"
            aria-label={t(`activity:type.${type}`)}
            aria-checked={isChosen}
            onPress={() => onChange(type)}
            className={clsx(
              'flex-1 items-center gap-2 rounded-3xl border-2 bg-surface py-4 active:opacity-70',
              isChosen ? 'border-accent-ink' : 'border-surface',
            )}
          >
            <IconDisc icon={ACTIVITY_ICONS[type]} size={56} tone={tone} />
            <Text variant="cardTitle" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
              {t(`activity:type.${type}`)}
            </Text>
            <Icon icon={isChosen ? CircleCheck : Circle} tone={tone} />
          </Pressable>
        );
      })}
    </View>
  );
}
