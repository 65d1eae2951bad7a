import { useNavigation } from '@react-navigation/native';
import type { EventBoard, Finisher } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { useEventBoard } from '@/stores/events.store';
import { BoardStatus } from './BoardStatus';
import { FinisherRow } from './FinisherRow';

const LEADER_COUNT = 5;

/** The top of the board, and the way to the rest. */
export function Leaders({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const query = useEventBoard(eventId);
  return (
    <View className="gap-3">
      <SectionTitle
        title={t('board.title')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('EventBoard', { id: eventId }),
        }}
      />
      <QueryView query={{ ...query, data: query.data?.pages[0] }}>
        {(board) => (
          <>
            <BoardStatus board={board} />
            {leadersAndMe(board).map((finisher) => (
              <FinisherRow key={finisher.userId} finisher={finisher} />
            ))}
          </>
        )}
      </QueryView>
    </View>
  );
}

function leadersAndMe({ items, me }: EventBoard): Finisher[] {
  const leaders = items.slice(0, LEADER_COUNT);
  return !me || leaders.some(({ userId }) => userId === me.userId) ? leaders : [...leaders, me];
}
