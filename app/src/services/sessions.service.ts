import { addLocalDays, decodeSegments, weekOf } from '@wayfellow/core';
import type { ActivityType, Segment, WireSegment } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import type { InferRequestType, InferResponseType } from 'hono/client';
import type { RecordKey, Write } from '@/database/outbox.table';
import { selectTotals, selectWeekTotals } from '@/database/session-totals.table';
import type { SessionTotals, WeekTotals } from '@/database/session-totals.table';
import {
  deleteSession,
  putSession,
  putTrack,
  selectSession,
  selectSessionPage,
  selectTrack,
  SESSIONS,
} from '@/database/sessions.table';
import type { SavedSession, StoredSession } from '@/database/sessions.table';
import type { AccountBase } from './account-base';
import type { ApiClient } from './api/api-client';
import { bestEffort } from './best-effort';

const KIND = 'session';

type Upload = ApiClient['sessions'][':id']['$put'];
type ServerSession = InferResponseType<Upload, 200>;

/** The mover's history. It is read from SQLite and changed through the outbox. */
export interface Sessions {
  add(session: StoredSession, segments: WireSegment[]): void;
  rename(id: string, title: string | null): void;
  remove(id: string): void;
  retrySync(id: string): void;
  find(id: string): SavedSession | null;
  /** Newest first. A null type means every type. */
  page(type: ActivityType | null, limit: number, after?: SavedSession): SavedSession[];
  totals(type: ActivityType | null): SessionTotals;
  /** Oldest first, ending with the week of `today`. */
  weeks(type: ActivityType | null, weekCount: number, today: string): WeekTotals[];
  /** A session that came from another phone needs the network the first time. */
  track(id: string): Promise<Segment[]>;
}

export function createSessions({ api, changes, database, outbox }: AccountBase): Sessions {
  function keep(session: ServerSession): void {
    const startedAt = Date.parse(session.startedAt);
    const endedAt = Date.parse(session.endedAt);
    database.write(SESSIONS, () => putSession(database, { ...session, startedAt, endedAt }));
  }

  function forget(id: string): void {
    database.write(SESSIONS, () => deleteSession(database, id));
  }

  async function fetchTrack(id: string): Promise<Segment[]> {
    const session = await parseResponse(api.sessions[':id'].$get({ param: { id } }));
    bestEffort(() => putTrack(database, id, session.segments));
    return decodeSegments(session.segments, Date.parse(session.startedAt));
  }

  outbox.handleReplies<ServerSession | { id: string }>(KIND, {
    onSynced(reply) {
      if ('startedAt' in reply) keep(reply);
    },
    onGone: forget,
  });

  changes.onChange((change) => {
    if (change.kind === 'session' && !outbox.isQueued(recordOf(change.session.id))) {
      keep(change.session);
    }
    if (change.kind === 'sessionDeleted' && !outbox.isQueued(recordOf(change.id))) {
      forget(change.id);
    }
  });

  return {
    add(session, segments) {
      const { id, routeId } = session;
      database.write(SESSIONS, () => {
        putSession(database, session);
        putTrack(database, id, segments);
        outbox.add({
          ...writeTo(id, 'PUT'),
          body: uploadOf(session, segments),
          waitsFor: routeId ? { kind: 'route', id: routeId } : undefined,
        });
      });
    },
    rename(id, title) {
      const session = selectSession(database, id);
      if (!session) return;
      database.write(SESSIONS, () => {
        putSession(database, { ...session, title });
        outbox.add({ ...writeTo(id, 'PATCH'), body: { title } });
      });
    },
    remove(id) {
      database.write(SESSIONS, () => {
        deleteSession(database, id);
        outbox.replace(writeTo(id, 'DELETE'));
      });
    },
    retrySync: (id) => outbox.retry(recordOf(id)),
    find(id) {
      const session = selectSession(database, id);
      return session && { ...session, ...outbox.statuses(KIND)(id) };
    },
    page(type, limit, after) {
      const statusOf = outbox.statuses(KIND);
      const page = selectSessionPage(database, type, limit, after);
      return page.map((session) => ({ ...session, ...statusOf(session.id) }));
    },
    totals: (type) => selectTotals(database, type),
    weeks(type, weekCount, today) {
      const mondays = Array.from({ length: weekCount }, (_, weeksAgo) =>
        addLocalDays(weekOf(today), -7 * weeksAgo),
      );
      return selectWeekTotals(database, type, mondays.reverse());
    },
    async track(id) {
      const session = selectSession(database, id);
      const segments = selectTrack(database, id);
      return session && segments ? decodeSegments(segments, session.startedAt) : fetchTrack(id);
    },
  };
}

function recordOf(id: string): RecordKey {
  return { kind: KIND, id };
}

function writeTo(id: string, method: Write['method']): Write {
  return { record: recordOf(id), method, path: `/sessions/${id}` };
}

function uploadOf(
  session: StoredSession,
  segments: WireSegment[],
): InferRequestType<Upload>['json'] {
  return {
    type: session.type,
    title: session.title,
    startedAt: new Date(session.startedAt).toISOString(),
    endedAt: new Date(session.endedAt).toISOString(),
    localDate: session.localDate,
    weightKg: session.weightKg,
    routeId: session.routeId,
    segments,
  };
}
