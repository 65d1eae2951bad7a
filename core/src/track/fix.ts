export interface LatLng {
  lat: number;
  lng: number;
}

export interface Fix extends LatLng {
  /** Epoch milliseconds. */
  t: number;
  altM: number | null;
  accuracyM: number | null;
}

/** The fixes between two pauses. */
export type Segment = Fix[];

export const WORST_ACCURACY_M = 30;
export const COORDINATE_DECIMALS = 6;

const ALTITUDE_DECIMALS = 1;
// Below the Dead Sea and above Everest, with room for a receiver's error.
const LOWEST_ALTITUDE_M = -1000;
const HIGHEST_ALTITUDE_M = 10_000;

export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function isPossibleAltitude(altM: number): boolean {
  return altM >= LOWEST_ALTITUDE_M && altM <= HIGHEST_ALTITUDE_M;
}

/** The accuracy rule. An unknown accuracy passes, since uploads carry none. */
export function isUsableFix(fix: Fix): boolean {
  return Number.isFinite(fix.t) && isOnEarth(fix) && (fix.accuracyM ?? 0) <= WORST_ACCURACY_M;
}

export function usableInTimeOrder(fixes: readonly Fix[]): Fix[] {
  return fixes.filter(isUsableFix).sort((a, b) => a.t - b.t);
}

/** A fix as it will be uploaded. It sheds an impossible altitude, which the server would refuse. */
export function roundFix({ t, lat, lng, altM, accuracyM }: Fix): Fix {
  return {
    t: Math.round(t),
    lat: roundTo(COORDINATE_DECIMALS, lat),
    lng: roundTo(COORDINATE_DECIMALS, lng),
    altM: altM !== null && isPossibleAltitude(altM) ? roundTo(ALTITUDE_DECIMALS, altM) : null,
    accuracyM,
  };
}

function roundTo(decimals: number, value: number): number {
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0, as the trip through JSON would.
  return Math.round(value * scale) / scale + 0;
}
