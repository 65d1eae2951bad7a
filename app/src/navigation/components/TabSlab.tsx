import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { UnreadBadge } from '@/components/UnreadBadge';
import { useUnreadTotal } from '@/stores/chat.store';
import { useRecordingState } from '@/stores/recorder.store';
import { recordingScreenFor } from '../recording-screen';
import { tabs, type Tab } from '../tabs';

export function TabSlab({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const unreadTotal = useUnreadTotal();

  function open({ name }: Tab): void {
    // The tab that is open already hears this, and scrolls to its top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  const buttons = tabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      tab={tab}
      unread={tab.name === 'Groups' ? unreadTotal : 0}
      isSelected={index === state.index}
      onPress={() => open(tab)}
    />
  ));
  const middle = Math.ceil(buttons.length / 2);
  return (
    <View
      className="flex-row rounded-t-3xl border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View className="flex-1 flex-row">{buttons.slice(0, middle)}</View>
      <RaisedStart />
      <View className="flex-1 flex-row">{buttons.slice(middle)}</View>
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  unread: number;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab, unread, isSelected, onPress }: TabButtonProps): ReactNode {
  const { i18n } = useTranslation();
  const title = tab.title(i18n.t);
  const tone = isSelected ? 'default' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-valuetext={unread > 0 ? i18n.t('chat:unreadCount', { count: unread }) : undefined}
      aria-selected={isSelected}
      // As in the system's tab bar, the label keeps its size and a long press enlarges it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      className="h-16 flex-1 items-center justify-end gap-1 pb-1 active:opacity-60"
    >
      <Icon icon={tab.icon} size={26} tone={tone} strokeWidth={isSelected ? 2.5 : 1.75} />
      <Text
        variant="caption"
        tone={tone}
        allowFontScaling={false}
        className={isSelected ? 'font-semibold' : 'font-normal'}
      >
        {title}
      </Text>
      {unread > 0 && (
        <View className="absolute top-1.5 left-1/2 ml-1.5">
          <UnreadBadge count={unread} />
        </View>
      )}
    </Pressable>
  );
}

function RaisedStart(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordingState = useRecordingState();
  const isIdle = recordingState === null;
  return (
    <View className="-mt-4 size-19 rounded-full bg-surface p-1.5">
      <Pressable
        role="button"
        aria-label={isIdle ? t('tabs.start') : t('tabs.backToSession')}
        onPress={() => navigation.navigate(recordingScreenFor(recordingState))}
        className="flex-1 items-center justify-center rounded-full bg-accent active:opacity-80"
      >
        <Icon icon={isIdle ? Play : Activity} size={28} tone="onFill" isFilled={isIdle} />
      </Pressable>
    </View>
  );
}
