import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import type { RouteTime } from '@/database/route-runs.table';
import type { SavedRoute } from '@/database/routes.table';
import { useFormat } from '@/lib/useFormat';
import { useRouteTimes } from '@/stores/route-times.store';

/** The mover's best time on a route for each activity, with the next fastest under it. */
export function BestTimes({ route }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const { rankings, status, retry } = useRouteTimes(route.id);

  function open({ sessionId }: RouteTime): void {
    navigation.navigate('SessionDetail', { id: sessionId });
  }

  return (
    <>
      {rankings.map(({ type, best, others }) => (
        <Fragment key={type}>
          <Card title={t(`times.best.${type}`)} onPress={() => open(best)}>
            <View className="flex-row items-center gap-3">
              <IconDisc icon={Trophy} size={52} />
              <View className="flex-1">
                <Text variant="title">{format.clock(best.seconds).text}</Text>
                <Text variant="detail">
                  {t('times.summary', {
                    tempo: format.tempo(type, route.distanceM / best.seconds).text,
                    day: format.day(best.startedAt),
                  })}
                </Text>
              </View>
            </View>
          </Card>
          {others.length > 0 && (
            <RowGroup>
              {others.map((time) => (
                <Row
                  key={time.sessionId}
                  title={format.clock(time.seconds).text}
                  detail={format.day(time.startedAt)}
                  value={t('times.slower', {
                    time: format.clock(time.seconds - best.seconds).text,
                  })}
                  onPress={() => open(time)}
                />
              ))}
            </RowGroup>
          )}
        </Fragment>
      ))}
      {status === 'error' && (
        <Notice
          tone="warning"
          message={t('times.incomplete')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {rankings.length === 0 && status === 'pending' && <LoadingState />}
      {rankings.length === 0 && status === 'success' && (
        <Notice icon={Timer} title={t('times.none.title')} message={t('times.none.message')} />
      )}
    </>
  );
}
