import { type LatLng, pointAtOffset } from '@wayfellow/core';

/** Where someone is after covering a distance. A course has no end: a loop goes round again. */
type Course = (distanceM: number) => LatLng & { altM: number };

/** Metres east and north of the start, and above the sea. */
type Waypoint = readonly [eastM: number, northM: number, altM: number];

/** Holyrood Park, Edinburgh. */
const START: LatLng = { lat: 55.9508, lng: -3.1715 };

function place([eastM, northM, altM]: Waypoint): ReturnType<Course> {
  return { ...pointAtOffset(START, { x: eastM, y: northM }), altM };
}

function between(from: Waypoint, to: Waypoint, share: number): Waypoint {
  const along = (axis: 0 | 1 | 2): number => from[axis] + (to[axis] - from[axis]) * share;
  return [along(0), along(1), along(2)];
}

function legsOf(waypoints: Waypoint[]): { from: Waypoint; to: Waypoint; lengthM: number }[] {
  return waypoints.map((from, index) => {
    const to = waypoints[(index + 1) % waypoints.length] ?? from;
    return { from, to, lengthM: Math.hypot(to[0] - from[0], to[1] - from[1]) };
  });
}

function roundCorners(waypoints: Waypoint[]): Waypoint[] {
  return legsOf(waypoints).flatMap(({ from, to }) => [
    between(from, to, 0.2),
    between(from, to, 0.8),
  ]);
}

function loopThrough(waypoints: Waypoint[]): Course {
  const legs = legsOf(roundCorners(roundCorners(waypoints)));
  const lapM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);

  return function placeAfter(distanceM): ReturnType<Course> {
    let leftM = distanceM % lapM;
    for (const { from, to, lengthM } of legs) {
      if (leftM < lengthM) return place(between(from, to, leftM / lengthM));
      leftM -= lengthM;
    }
    return placeAfter(leftM);
  };
}

// prettier-ignore
export const COURSES = {
  /** About 3 km, with one gentle hill. */
  park: loopThrough([
    [0, 0, 38], [210, 70, 39], [430, 190, 41], [690, 170, 46], [820, 10, 53], [760, -190, 61],
    [880, -400, 66], [700, -590, 62], [470, -500, 55], [330, -620, 50], [90, -510, 44],
    [140, -290, 41], [-40, -170, 39],
  ]),
  /** About 7 km of nearly flat streets. */
  streets: loopThrough([
    [0, 0, 38], [-60, 380, 36], [260, 450, 35], [210, 900, 31], [620, 1010, 29], [700, 1480, 26],
    [1240, 1620, 24], [1690, 1380, 24], [1560, 960, 28], [1830, 640, 30], [1480, 250, 34],
    [1020, 400, 33], [860, 20, 37], [420, -120, 39],
  ]),
  /** About 20 km, with two climbs. */
  hills: loopThrough([
    [0, 0, 38], [900, -500, 55], [1100, -1700, 96], [2300, -2300, 148], [2000, -3600, 205],
    [900, -4500, 170], [-500, -4100, 122], [-1500, -5000, 160], [-2900, -4200, 214],
    [-2500, -2800, 150], [-3100, -1600, 98], [-1900, -700, 66], [-900, -900, 52],
  ]),
  /** Due north on the flat, for figures that can be worked out by hand. */
  straight: (distanceM) => place([0, distanceM, 38]),
} satisfies Record<string, Course>;

export type CourseName = keyof typeof COURSES;
