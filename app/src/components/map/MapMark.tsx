import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { useToneColor } from '@/components/tone';
import type { Pixel } from '@/lib/projection';

export const MARK_RADIUS = 16;

export type MarkKind = 'start' | 'finish' | 'position';

/** A ring at the start, a stop sign at the finish and a haloed dot for a position. Goes in an Svg. */
export function MapMark({ kind, at: { x, y } }: { kind: MarkKind; at: Pixel }): ReactNode {
  const [surface, foreground] = useThemeColor(['surface', 'foreground']);
  const accent = useToneColor('accent');
  const success = useToneColor('success');

  switch (kind) {
    case 'start':
      return <Circle cx={x} cy={y} r={6} fill={surface} stroke={success} strokeWidth={4} />;
    case 'finish':
      return (
        <>
          <Circle cx={x} cy={y} r={9} fill={foreground} stroke={surface} strokeWidth={2} />
          <Rect x={x - 3} y={y - 3} width={6} height={6} rx={1} fill={surface} />
        </>
      );
    case 'position':
      return (
        <>
          <Circle cx={x} cy={y} r={MARK_RADIUS} fill={accent} opacity={0.22} />
          <Circle cx={x} cy={y} r={7.5} fill={accent} stroke="white" strokeWidth={3} />
        </>
      );
  }
}
