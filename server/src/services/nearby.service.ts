import { type LatLng, leastMetresTo, metresBetween, mostMetresTo } from '@wayfellow/core';
import type { Sql } from '../lib/database';
import { type Page, toPage } from '../lib/page';
import type { NearbyGroup } from '../schemas/group.schema';
import { GLOBE, homesUnlessCrowded, splitTile } from './group-tile.service';
import { getGroups } from './group.service';

const NEARBY_PAGE_SIZE = 20;
/** Distances are rounded, so a group can seem to lie just outside its tile. */
const MARGIN_M = 1;

type GroupDistance = Pick<NearbyGroup, 'id' | 'distanceM'>;

const BEFORE_EVERY_GROUP: GroupDistance = { distanceM: 0, id: '' };

/** Public groups, nearest first. */
export async function listNearbyGroups(
  sql: Sql,
  userId: string,
  from: LatLng,
  after = BEFORE_EVERY_GROUP,
): Promise<Page<NearbyGroup>> {
  const nearest = await findNearest(sql, from, after, NEARBY_PAGE_SIZE + 1);
  const page = toPage(nearest, (last) => `${last.distanceM}_${last.id}`, NEARBY_PAGE_SIZE);
  const ids = page.items.map(({ id }) => id);
  const groups = await getGroups(sql, userId, ids);
  const items = page.items.flatMap(({ id, distanceM }) => {
    const group = groups.find((candidate) => candidate.id === id);
    return group ? [{ ...group, distanceM }] : [];
  });
  return { items, next: page.next };
}

/** Visits the nearest tiles first, and stops at one that is too far to improve on what it has. */
async function findNearest(
  sql: Sql,
  from: LatLng,
  after: GroupDistance,
  count: number,
): Promise<GroupDistance[]> {
  let nearest: GroupDistance[] = [];
  const waiting = [{ tile: GLOBE, leastM: 0 }];

  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const distanceToBeatM = nearest[count - 1]?.distanceM ?? Infinity;
    if (next.leastM > distanceToBeatM + MARGIN_M) break;

    const homes = await homesUnlessCrowded(sql, next.tile);
    if (homes) {
      const unlisted = homes
        .map((home) => ({ id: home.id, distanceM: Math.round(metresBetween(from, home)) }))
        .filter((group) => nearestFirst(group, after) > 0);
      nearest = [...nearest, ...unlisted].sort(nearestFirst).slice(0, count);
    } else {
      const parts = (await splitTile(sql, next.tile))
        .filter(({ box }) => mostMetresTo(from, box) >= after.distanceM - MARGIN_M)
        .map((tile) => ({ tile, leastM: leastMetresTo(from, tile.box) }));
      waiting.push(...parts);
      waiting.sort((a, b) => a.leastM - b.leastM);
    }
  }
  return nearest;
}

function nearestFirst(a: GroupDistance, b: GroupDistance): number {
  return a.distanceM - b.distanceM || a.id.localeCompare(b.id, 'en');
}
