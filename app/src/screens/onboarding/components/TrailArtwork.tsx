import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const HILLS = [
  {
    fill: '#8FA9E6',
    d: 'M0 214 44 176 76 198 128 146 186 204 214 190 268 222 318 184 360 208V480H0Z',
  },
  { fill: '#4F86DE', d: 'M0 250C50 216 90 240 140 226S214 204 256 224 322 244 360 230V480H0Z' },
  { fill: '#1F63C4', d: 'M0 268C60 250 110 262 170 278S300 262 360 276V480H0Z' },
  { fill: '#11479A', d: 'M0 340C70 306 140 330 210 322S310 296 360 310V480H0Z' },
  { fill: '#0A2F6E', d: 'M0 384C80 366 150 404 230 396S320 372 360 380V480H0Z' },
];

const PINES = [
  { x: 300, y: 274, scale: 0.5, fill: '#11479A' },
  { x: 316, y: 276, scale: 0.65, fill: '#11479A' },
  { x: 334, y: 277, scale: 0.45, fill: '#11479A' },
  { x: 22, y: 338, scale: 0.95, fill: '#0A2F6E' },
  { x: 48, y: 330, scale: 0.7, fill: '#0A2F6E' },
  { x: 286, y: 462, scale: 1.2, fill: '#061E4A' },
  { x: 344, y: 484, scale: 2.1, fill: '#061E4A' },
  { x: 24, y: 452, scale: 1.3, fill: '#061E4A' },
];

const FELLOWS = [
  { x: 204, y: 252, scale: 0.62, fill: '#17A957' },
  { x: 112, y: 304, scale: 0.85, fill: '#F2762E' },
  { x: 244, y: 372, scale: 1.15, fill: '#0A6FDB' },
];

const TRAIL_BEHIND = 'M96 490C110 420 244 424 244 372S112 342 112 304 176 272 204 252';
const TRAIL_AHEAD = 'M204 252C216 244 262 252 276 240S268 228 258 226';

/** Three fellows on a trail at dawn. Its colours are the same in dark and light. */
export function TrailArtwork(): ReactNode {
  return (
    <View aria-hidden className="min-h-52 flex-1 overflow-hidden rounded-4xl">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 480"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="dawn" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#1C74E0" />
            <Stop offset={0.5} stopColor="#8DBDF5" />
            <Stop offset={0.85} stopColor="#FFD9B0" />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={240} fill="url(#dawn)" />
        <Circle cx={262} cy={182} r={96} fill="#FFF3D6" opacity={0.14} />
        <Circle cx={262} cy={182} r={66} fill="#FFF3D6" opacity={0.26} />
        <Circle cx={262} cy={182} r={40} fill="#FFF6DF" />
        {HILLS.map((hill) => (
          <Path key={hill.fill} {...hill} />
        ))}
        {PINES.map(({ x, y, scale, fill }) => (
          <Path
            key={x}
            d="M0-48 10-29H5L15-13H8L18 0H2V6H-2V0H-18L-8-13H-15L-5-29H-10Z"
            fill={fill}
            transform={`translate(${x} ${y}) scale(${scale})`}
          />
        ))}
        <G fill="none" stroke="#FFFFFF" strokeLinecap="round">
          <Path d={TRAIL_BEHIND} strokeWidth={16} opacity={0.14} />
          <Path d={TRAIL_BEHIND} strokeWidth={5} />
          <Path d={TRAIL_AHEAD} strokeWidth={3} strokeDasharray="0.1 7" />
        </G>
        {FELLOWS.map(({ x, y, scale, fill }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Circle r={7} fill={fill} stroke="#FFFFFF" strokeWidth={3} />
            <Path d="M-8-22 0-12 8-22Z" fill="#FFFFFF" />
            <Circle cy={-40} r={20} fill={fill} stroke="#FFFFFF" strokeWidth={3.5} />
            <Circle cy={-45} r={5.5} fill="#FFFFFF" />
            <Path d="M-10-29C-10-40 10-40 10-29Z" fill="#FFFFFF" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
