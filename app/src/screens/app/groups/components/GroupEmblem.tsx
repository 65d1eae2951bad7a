import type { Group } from '@wayfellow/server/schemas/group.schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { initialsOf } from '@/lib/initials';

/** White reaches 4.5:1 on each, in dark and light. */
const SKIES = ['#0A6FDB', '#0B7A75', '#6D4AD9', '#B8480F', '#B82E6B', '#2F7A32'];

interface GroupEmblemProps {
  group: Pick<Group, 'id' | 'name'>;
  size?: number;
}

/** The group's initials over hills. The colour comes from its id, so it outlasts a rename. */
export function GroupEmblem({ group, size = 56 }: GroupEmblemProps): ReactNode {
  const sky = SKIES[parseInt(group.id.slice(0, 4), 16) % SKIES.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor: sky }}
    >
      <Svg width={size} height={size} viewBox="0 0 56 56" style={StyleSheet.absoluteFill}>
        <Circle cx={46} cy={9} r={11} fill="white" opacity={0.16} />
        <Path d="M0 40C10 30 20 34 30 40S48 38 56 33V56H0Z" fill="black" opacity={0.14} />
        <Path d="M0 50C14 42 26 50 38 48S50 44 56 45V56H0Z" fill="black" opacity={0.18} />
      </Svg>
      <Text
        tone="onFill"
        allowFontScaling={false}
        className="font-bold"
        style={{ fontSize: size * 0.34, lineHeight: size * 0.6 }}
      >
        {initialsOf(group.name)}
      </Text>
    </View>
  );
}
