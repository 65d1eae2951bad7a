import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountDatabase } from '@/database/account-database';
import { documentNamed } from '@/database/documents.table';
import { bestEffort } from '../best-effort';

/** A store that outlasts a kill. On a full disk it carries on in memory, as the recording does. */
export function createRecordingNote<Note extends { recordingId: string }>(
  database: AccountDatabase,
  name: string,
): StoreApi<Note | null> {
  const stored = documentNamed<Note | null>(database, name);
  const store = createStore(stored.read);
  store.subscribe((note) => bestEffort(() => stored.write(note)));
  return store;
}
