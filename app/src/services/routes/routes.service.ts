import { summariseRoute } from '@wayfellow/core';
import type { InferResponseType } from 'hono/client';
import type { RecordKey, Write } from '@/database/outbox.table';
import {
  deleteRoute,
  putRoute,
  ROUTES,
  selectPolyline,
  selectRouteBy,
  selectRoutePage,
  updateRouteName,
} from '@/database/routes.table';
import type { SavedRoute, StoredRoute } from '@/database/routes.table';
import type { AccountBase } from '../account-base';
import type { ApiClient } from '../api/api-client';

const KIND = 'route';

type ServerRoute = InferResponseType<ApiClient['routes'][':id']['$put'], 200>;
type NewRoute = Pick<ServerRoute, 'name' | 'polyline' | 'sourceSessionId'>;

/** The mover's saved routes. They are read from SQLite and changed through the outbox. */
export interface Routes {
  /** Answers with the new route's id. */
  add(route: NewRoute): string;
  rename(id: string, name: string): void;
  remove(id: string): void;
  retrySync(id: string): void;
  find(id: string): SavedRoute | null;
  findSavedFrom(sessionId: string): SavedRoute | null;
  findByPolyline(polyline: string): SavedRoute | null;
  /** Newest first. */
  page(limit: number, after?: SavedRoute): SavedRoute[];
  polyline(id: string): string | null;
}

export function createRoutes({ changes, database, device, outbox }: AccountBase): Routes {
  function keep(route: NewRoute & Pick<ServerRoute, 'id' | 'createdAt'>): void {
    const { polyline, createdAt, ...details } = route;
    const stored = { ...details, ...summariseRoute(polyline), createdAt: Date.parse(createdAt) };
    database.write(ROUTES, () => putRoute(database, stored, polyline));
  }

  function forget(id: string): void {
    database.write(ROUTES, () => deleteRoute(database, id));
  }

  function withStatus(route: StoredRoute | null): SavedRoute | null {
    return route && { ...route, ...outbox.statuses(KIND)(route.id) };
  }

  outbox.handleReplies<ServerRoute | { id: string }>(KIND, {
    onSynced(reply) {
      if ('polyline' in reply) keep(reply);
    },
    onGone: forget,
  });

  changes.onChange((change) => {
    if (change.kind === 'route' && !outbox.isQueued(recordOf(change.route.id))) keep(change.route);
    if (change.kind === 'routeDeleted' && !outbox.isQueued(recordOf(change.id))) forget(change.id);
  });

  return {
    add(route) {
      const id = device.newUuid();
      database.write(ROUTES, () => {
        keep({ ...route, id, createdAt: new Date(device.clock.now()).toISOString() });
        outbox.add({ ...writeTo(id, 'PUT'), body: route });
      });
      return id;
    },
    rename(id, name) {
      database.write(ROUTES, () => {
        updateRouteName(database, id, name);
        outbox.add({ ...writeTo(id, 'PATCH'), body: { name } });
      });
    },
    remove(id) {
      database.write(ROUTES, () => {
        deleteRoute(database, id);
        outbox.replace(writeTo(id, 'DELETE'));
      });
    },
    retrySync: (id) => outbox.retry(recordOf(id)),
    find: (id) => withStatus(selectRouteBy(database, 'id', id)),
    findSavedFrom: (id) => withStatus(selectRouteBy(database, 'source_session_id', id)),
    findByPolyline: (polyline) => withStatus(selectRouteBy(database, 'polyline', polyline)),
    page(limit, after) {
      const statusOf = outbox.statuses(KIND);
      const page = selectRoutePage(database, limit, after);
      return page.map((route) => ({ ...route, ...statusOf(route.id) }));
    },
    polyline: (id) => selectPolyline(database, id),
  };
}

function recordOf(id: string): RecordKey {
  return { kind: KIND, id };
}

function writeTo(id: string, method: Write['method']): Write {
  return { record: recordOf(id), method, path: `/routes/${id}` };
}
