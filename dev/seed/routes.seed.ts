import { decodeSegments, joinAsRoute, linesToDraw, measureTrack } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import type { Demo } from './demo';

const ROUTE_NAMES_BY_TITLE = {
  'Club tempo': 'Tempo streets',
  'Long run': 'Leith, twice round',
  'Over the Braids': 'Braid Hills loop',
};

/** Maya saves the latest of each of her regular outings as a route. */
export async function seedRoutes(demo: Demo): Promise<void> {
  const { api } = await demo.signIn('maya');
  const { items } = await parseResponse(api.sessions.$get({ query: {} }));

  for (const [title, name] of Object.entries(ROUTE_NAMES_BY_TITLE)) {
    const id = items.find((session) => session.title === title)?.id;
    if (id === undefined) continue;
    const session = await parseResponse(api.sessions[':id'].$get({ param: { id } }));
    const lines = linesToDraw(measureTrack(session.type, decodeSegments(session.segments, 0)));
    const json = { name, polyline: joinAsRoute(lines), sourceSessionId: id };
    await demo.earlier(demo.clock.now() - Date.parse(session.endedAt), () =>
      // The session's id, so that a seed that was interrupted and runs again doubles nothing.
      api.routes[':id'].$put({ param: { id }, json }),
    );
  }
}
