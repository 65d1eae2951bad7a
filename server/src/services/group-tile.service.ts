// The globe is one tile, and a tile splits into 8 by 8 parts, five times over. A group's row says
// which part it lies in at each level, as `tile_1` to `tile_5`.
import type { LatLng, SearchBox } from '@wayfellow/core';
import type { Sql } from '../lib/database';

/** These match the columns' definitions in the migration. Powers of two keep the edges exact. */
const GLOBE_DEGREES = 512;
const PARTS_ACROSS = 8;
const LEVELS = 5;

/** A tile with this many groups is quicker to split than to read. */
const CROWD_SIZE = 200;

export interface Tile {
  /** The parts that lead to it from the globe. */
  path: number[];
  box: SearchBox;
}

interface Home extends LatLng {
  id: string;
}

export const GLOBE: Tile = { path: [], box: { south: -90, north: 90, west: -180, east: 180 } };

/** The home points of a tile's public groups, or null where it should be split instead. */
export async function homesUnlessCrowded(sql: Sql, tile: Tile): Promise<Home[] | null> {
  const limit = tile.path.length < LEVELS ? CROWD_SIZE : Number.MAX_SAFE_INTEGER;
  const homes = await sql.all<Home>(
    `SELECT id, home_lat AS lat, home_lng AS lng FROM mover_groups FORCE INDEX (by_tile)
     WHERE ${isPublicIn(tile)} LIMIT ?`,
    [...tile.path, limit],
  );
  return homes.length < limit ? homes : null;
}

/** The parts that hold a public group. It looks for one in each, as DISTINCT would read them all. */
export async function splitTile(sql: Sql, tile: Tile): Promise<Tile[]> {
  const rows = await sql.all<{ part: number }>(
    `WITH RECURSIVE parts (part) AS (SELECT 0 UNION ALL SELECT part + 1 FROM parts WHERE part < ?)
     SELECT part FROM parts WHERE (
       SELECT TRUE FROM mover_groups FORCE INDEX (by_tile)
       WHERE ${isPublicIn(tile)} AND tile_${tile.path.length + 1} = part LIMIT 1
     )`,
    [PARTS_ACROSS ** 2 - 1, ...tile.path],
  );
  return rows.map(({ part }) => partOf(tile, part));
}

/** Takes the tile's path. */
function isPublicIn({ path }: Tile): string {
  return ["visibility = 'public'", ...path.map((_, depth) => `tile_${depth + 1} = ?`)].join(
    ' AND ',
  );
}

function partOf(tile: Tile, part: number): Tile {
  const path = [...tile.path, part];
  const degrees = GLOBE_DEGREES / PARTS_ACROSS ** path.length;
  const south = tile.box.south + Math.floor(part / PARTS_ACROSS) * degrees;
  const west = tile.box.west + (part % PARTS_ACROSS) * degrees;
  const north = Math.min(south + degrees, tile.box.north);
  const east = Math.min(west + degrees, tile.box.east);
  return { path, box: { south, north, west, east } };
}
