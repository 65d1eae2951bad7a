import { boxesAround, EARTH_RADIUS_M, type LatLng, type SearchBox } from '@wayfellow/core';
import type { Sql } from '../lib/database';
import { type Page, toPage } from '../lib/page';
import type { NearbyGroup } from '../schemas/group.schema';
import { getGroups } from './group.service';

const NEARBY_PAGE_SIZE = 20;
/** How far past the cursor we look, until a page is full. The last one reaches the antipodes. */
const REACHES_M = [2.5, 12, 50, 200, 600, 1500, 3000, 6000, 20_100].map((km) => km * 1000);
/** Distances are rounded, so a group can count as within a circle that it is just outside. */
const BOX_MARGIN_M = 1;

type GroupDistance = Pick<NearbyGroup, 'id' | 'distanceM'>;

const BEFORE_EVERY_GROUP: GroupDistance = { distanceM: 0, id: '' };

/** Public groups, nearest first. */
export async function listNearbyGroups(
  sql: Sql,
  userId: string,
  from: LatLng,
  after = BEFORE_EVERY_GROUP,
): Promise<Page<NearbyGroup>> {
  let nearest: GroupDistance[] = [];
  for (const reachM of REACHES_M) {
    nearest = await nearestWithin(sql, from, after.distanceM + reachM, after);
    if (nearest.length > NEARBY_PAGE_SIZE) break;
  }

  const page = toPage(nearest, (last) => `${last.distanceM}_${last.id}`, NEARBY_PAGE_SIZE);
  const ids = page.items.map(({ id }) => id);
  const groups = await getGroups(sql, userId, ids);
  const items = page.items.flatMap(({ id, distanceM }) => {
    const group = groups.find((candidate) => candidate.id === id);
    return group ? [{ ...group, distanceM }] : [];
  });
  return { items, next: page.next };
}

/** Reads the index alone. A box's corners are left out, since a nearer group may lie outside it. */
function nearestWithin(
  sql: Sql,
  from: LatLng,
  radiusM: number,
  after: GroupDistance,
): Promise<GroupDistance[]> {
  const boxes = boxesAround(from, radiusM + BOX_MARGIN_M);
  const inBoxes = boxes.map(
    () => '(home_band IN (?) AND home_lng BETWEEN ? AND ? AND home_lat BETWEEN ? AND ?)',
  );
  // The haversine is written out, since MySQL's ST_Distance_Sphere fails at longitude -180.
  return sql.all<GroupDistance>(
    `SELECT id, ROUND(2 * ? * ASIN(LEAST(1, SQRT(
       POW(SIN(RADIANS(home_lat - ?) / 2), 2) +
       COS(RADIANS(home_lat)) * COS(RADIANS(?)) * POW(SIN(RADIANS(home_lng - ?) / 2), 2)
     )))) AS distanceM
     FROM mover_groups FORCE INDEX (by_place)
     WHERE visibility = 'public' AND (${inBoxes.join(' OR ')})
     HAVING distanceM <= ? AND (distanceM, id) > (?, ?)
     ORDER BY distanceM, id LIMIT ?`,
    [
      EARTH_RADIUS_M,
      from.lat,
      from.lat,
      from.lng,
      ...boxes.flatMap((box) => [bandsOf(box), box.west, box.east, box.south, box.north]),
      radiusM,
      after.distanceM,
      after.id,
      NEARBY_PAGE_SIZE + 1,
    ],
  );
}

/** Naming each band lets the index narrow by longitude too, which a range of latitudes wouldn't. */
function bandsOf({ south, north }: SearchBox): number[] {
  const first = Math.floor(south);
  return Array.from({ length: Math.floor(north) - first + 1 }, (_, index) => first + index);
}
