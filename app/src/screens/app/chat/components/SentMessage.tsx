import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import type { Message } from '@/database/messages.table';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';
import { authorNameOf } from '../author-name';
import type { MessageRow } from '../chat-rows';
import { Bubble } from './Bubble';
import { DayDivider, UnreadDivider } from './Dividers';
import { DeletedRouteCard, RouteCard } from './RouteCard';

interface SentMessageProps extends MessageRow {
  onOpenMenu(message: Message): void;
}

export const SentMessage = memo(function SentMessage({
  message,
  startsDay,
  startsUnread,
  startsRun,
  endsRun,
  onOpenMenu,
}: SentMessageProps): ReactNode {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const navigation = useNavigation();
  const { text, routeId, route, routeDeleted } = message;
  const isMine = message.authorId === useAccount().id;
  const name = isMine ? t('me') : authorNameOf(message);
  const sentAt = Date.parse(message.sentAt);
  const card = route && {
    name: route.name,
    thumbnail: route.thumbnail,
    detail: t('routeOf', { distance: format.roundDistance(route.distanceM).text }),
  };
  const attachment = routeDeleted ? [t('routeDeleted')] : [card?.name, card?.detail];

  return (
    <View>
      {startsDay && <DayDivider epochMs={sentAt} />}
      {startsUnread && <UnreadDivider />}
      <View className={clsx('gap-1', startsRun ? 'pt-3' : 'pt-0.5')}>
        {startsRun && !isMine && (
          <Text aria-hidden variant="caption" numberOfLines={1} className="pl-13 font-semibold">
            {name}
          </Text>
        )}
        <View className="flex-row items-end gap-2">
          <View className="w-8">
            {endsRun && !isMine && <Avatar name={message.authorName} size={32} />}
          </View>
          <View className="flex-1">
            <Bubble
              text={text}
              spoken={[name, text, ...attachment, format.time(sentAt)].filter(Boolean).join(', ')}
              isMine={isMine}
              continuesRun={!startsRun}
              longPress={{ label: t('menu.label'), onPress: () => onOpenMenu(message) }}
              onPress={
                routeId ? () => navigation.navigate('SharedRoute', { id: routeId }) : undefined
              }
            >
              {card && <RouteCard {...card} />}
              {routeDeleted && <DeletedRouteCard />}
            </Bubble>
          </View>
        </View>
        {endsRun && (
          <Text aria-hidden variant="caption" className={isMine ? 'pr-1 text-right' : 'pl-13'}>
            {format.time(sentAt)}
          </Text>
        )}
      </View>
    </View>
  );
});
