import { useNavigation } from '@react-navigation/native';
import { averageSpeedMps } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SavedSession } from '@/database/sessions.table';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useSessionName } from '@/lib/useSessionName';
import { useAccount } from '@/stores/account.store';
import { ACTIVITY_ICONS } from './activity-icons';
import { Icon } from './Icon';
import { SyncBadge } from './SyncBadge';
import { Tag } from './Tag';
import { Text } from './Text';
import { TrackThumbnail } from './TrackThumbnail';

/** A saved session in a list. Pressing it opens the session. */
export function SessionRow({ session }: { session: SavedSession }): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const format = useFormat();

  const isCramped = useIsCramped();
  const name = useSessionName(session);
  const when = format.dayAndTime(session.startedAt);
  const distance = format.distance(session.distanceM);
  const time = format.clock(session.movingSeconds);
  const tempo = format.tempo(session.type, averageSpeedMps(session));
  const unranked = session.unrankedReason && t('unranked.tag');
  const spoken = [
    name,
    t(`type.${session.type}`),
    when,
    distance.spoken,
    time.spoken,
    tempo.spoken,
    unranked,
  ].filter(Boolean);

  return (
    <View className="overflow-hidden rounded-3xl bg-surface">
      <Pressable
        role="button"
        aria-label={spoken.join(', ')}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={() => navigation.navigate('SessionDetail', { id: session.id })}
      >
        {!isCramped && <TrackThumbnail polylines={session.thumbnail} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={ACTIVITY_ICONS[session.type]} size={14} tone="muted" />
            <Text variant="caption" className="flex-1">
              {when}
            </Text>
          </View>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap gap-x-2.5">
            <Text variant="detail" tone="default" className="font-semibold">
              {distance.text}
            </Text>
            <Text variant="detail">{time.text}</Text>
            <Text variant="detail">{tempo.text}</Text>
          </View>
          {unranked && <Tag label={unranked} />}
        </View>
      </Pressable>
      {session.syncState !== 'synced' && (
        <View className={session.syncState === 'failed' ? 'px-3 pb-3' : '-mt-1 pr-3 pb-3 pl-22'}>
          <SyncBadge item={session} onRetry={() => sessions.retrySync(session.id)} />
        </View>
      )}
    </View>
  );
}
