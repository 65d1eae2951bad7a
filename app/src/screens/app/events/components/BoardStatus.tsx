import type { EventBoard } from '@wayfellow/server/schemas/event.schema';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';

export function BoardStatus({ board }: { board: EventBoard }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { provisional, finisherCount, finalAt } = board;
  return (
    <>
      <View className="gap-1 px-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">{t('board.finishers', { count: finisherCount })}</Text>
          {provisional ? (
            <Tag tone="warning" icon={Hourglass} label={t('board.provisional')} />
          ) : (
            <Tag tone="success" icon={BadgeCheck} label={t('board.final')} />
          )}
        </View>
        {provisional && (
          <Text variant="detail">
            {t('board.finalAt', { when: format.dayAndTime(Date.parse(finalAt)) })}
          </Text>
        )}
      </View>
      {finisherCount === 0 && (
        <Notice tone="muted" message={t(provisional ? 'board.nobodyYet' : 'board.nobody')} />
      )}
    </>
  );
}
