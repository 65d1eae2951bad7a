import { durationText } from '@wayfellow/core';
import type { RouteStanding } from '@wayfellow/core';
import { clsx } from 'clsx';
import { secondsInMinute } from 'date-fns/constants';
import Flag from 'lucide-react-native/icons/flag';
import RouteIcon from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { useRouteStanding } from '@/stores/route-times.store';

/** One line on Record: what is left of the route, and how it is going. */
export function RouteStatus(): ReactNode {
  const { t } = useTranslation('routes');
  const format = useFormat();
  const standing = useRouteStanding();
  if (!standing) return null;

  const { stage, isOffRoute, leftM } = standing;
  const isCompleted = stage === 'completed';
  const tone = isOffRoute ? 'onFill' : 'default';
  const onRouteIcon = isCompleted ? Flag : RouteIcon;
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center gap-x-2 rounded-3xl px-3 py-2',
        isOffRoute ? 'bg-danger' : 'bg-surface',
      )}
    >
      <Icon icon={isOffRoute ? RouteOff : onRouteIcon} size={18} tone={tone} />
      <Phrase tone={tone} className="grow tabular-nums">
        {isCompleted
          ? t('live.finished')
          : t('live.left', { distance: format.distance(leftM).text })}
      </Phrase>
      <Verdict standing={standing} />
    </View>
  );
}

function Verdict({ standing }: { standing: RouteStanding }): ReactNode {
  const { t } = useTranslation('routes');
  const { stage, isOffRoute, secondsBehind } = standing;

  if (isOffRoute) {
    return (
      <Phrase tone="onFill" role="alert" aria-live="polite">
        {t(stage === 'approaching' ? 'live.notReached' : 'live.offRoute')}
      </Phrase>
    );
  }
  if (secondsBehind === null) return null;
  if (secondsBehind === 0) return <Phrase tone="muted">{t('live.level')}</Phrase>;

  const seconds = Math.abs(secondsBehind);
  const time = seconds < secondsInMinute ? t('live.seconds', { seconds }) : durationText(seconds);
  return secondsBehind < 0 ? (
    <Phrase tone="success">{t('live.ahead', { time })}</Phrase>
  ) : (
    <Phrase tone="warning">{t('live.behind', { time })}</Phrase>
  );
}

function Phrase(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="strong"
      maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      className="tabular-nums"
      {...props}
    />
  );
}
