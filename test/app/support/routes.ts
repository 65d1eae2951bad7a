import { joinAsRoute, linesToDraw, measureTrack } from '@wayfellow/core';

/** Records a session, saves it as a route, and goes back to its start. */
export async function saveRoute(mover, stretch = { distanceM: 1500 }) {
  const sessionId = await mover.saveSession(stretch);
  const lines = linesToDraw(measureTrack('run', await mover.sessions.track(sessionId)));
  const route = { name: 'Canal', polyline: joinAsRoute(lines), sourceSessionId: sessionId };
  mover.phone.set({ travelledM: 0 });
  return { routeId: mover.account.routes.add(route), sessionId };
}
