import type { BadgeCode, BadgeRule } from '@wayfellow/core';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Earth from 'lucide-react-native/icons/earth';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Repeat from 'lucide-react-native/icons/repeat';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

export const BADGE_ICONS: Record<BadgeCode, LucideIcon> = {
  firstSession: DoorOpen,
  sessions10: Repeat,
  sessions100: Crown,
  streak3: Flame,
  streak7: CalendarCheck,
  streak30: CloudSunRain,
  steps10k: Footprints,
  steps20k: Zap,
  walk5k: Leaf,
  walk15k: Trees,
  run5k: Hand,
  run10k: Rabbit,
  runHalf: Medal,
  runMarathon: Trophy,
  ride20k: Bike,
  ride50k: Signpost,
  ride100k: Wind,
  climb200: Mountain,
  climb1000: MountainSnow,
  total100k: Compass,
  total1000k: Earth,
};

/** An SVG polygon about the origin: a corner at each radius, evenly spaced from the top. */
function polygon(radii: number[]): string {
  const corners = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return corners.join(' ');
}

function star(tips: number, outerRadius: number, innerRadius: number): string {
  return polygon(Array.from({ length: tips }).flatMap(() => [outerRadius, innerRadius]));
}

// A hexagon is for one big outing, a rosette for a habit, and a star for a running total.
const HEXAGON = polygon(Array(6).fill(43));
const ROSETTE = star(12, 43, 38);
const STAR = star(8, 44, 35);

export const SPARKLE = star(4, 6, 1.8);

export const BADGE_STYLES: Record<BadgeRule, { outline: string; light: string; dark: string }> = {
  sessionCount: { outline: STAR, light: '#9B7BFF', dark: '#5B35D5' },
  totalDistanceM: { outline: STAR, light: '#F2B322', dark: '#B26A00' },
  streakDays: { outline: ROSETTE, light: '#FF9142', dark: '#D9381E' },
  stepsInADay: { outline: ROSETTE, light: '#22C7BD', dark: '#087C8A' },
  longestWalkM: { outline: HEXAGON, light: '#4CCB6B', dark: '#0F7F45' },
  longestRunM: { outline: HEXAGON, light: '#4AA5FF', dark: '#0A55C9' },
  longestRideM: { outline: HEXAGON, light: '#FF6FA5', dark: '#C21E62' },
  biggestClimbM: { outline: HEXAGON, light: '#D9905B', dark: '#8A4524' },
};
