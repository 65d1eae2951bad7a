import type { AccountDatabase } from '@/database/account-database';
import {
  clearRefusal,
  countQueuedRecords,
  deleteWrite,
  deleteWritesTo,
  hasQueuedWrite,
  insertWrite,
  markRefused,
  OUTBOX,
  selectNextWrite,
  selectQueuedRecords,
} from '@/database/outbox.table';
import type { QueuedWrite, RecordKey, SyncStatus, Write } from '@/database/outbox.table';
import type { Device, Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import { ApiError, isApiFailure } from '../api/api-error';
import type { Transport } from '../api/transport';

const GONE = 410;

/** What one kind of record does with the server's answers. Each runs in the outbox's transaction. */
interface ReplyHandlers<Reply> {
  /** Gets the answer to a record's last queued write. An earlier one's is already out of date. */
  onSynced?(reply: Reply, id: string): void;
  /** The record was deleted elsewhere, and its queued writes have been dropped. */
  onGone?(id: string): void;
}

/** Carries a write's JSON by some way other than HTTP, or returns null if it can't just now. */
type Courier = (body: string) => Promise<unknown> | null;

/** The queue for every write that must survive being offline. */
export interface Outbox {
  /** Call it in the transaction that makes the local change. One record's writes go in order. */
  add(write: Write): void;
  /** Like `add`, for a write that makes the record's earlier ones pointless, such as a deletion. */
  replace(write: Write): void;
  /** Gives a refused record another go. */
  retry(record: RecordKey): void;
  /** Drops a record's queued writes. */
  remove(record: RecordKey): void;
  sendWith(kind: string, courier: Courier): void;
  handleReplies<Reply>(kind: string, handlers: ReplyHandlers<Reply>): void;
  isQueued(record: RecordKey): boolean;
  /** Reads the queue once, and answers for any record of the kind. */
  statuses(kind: string): (id: string) => SyncStatus;
  unsyncedCount(): number;
  onWork(listener: () => void): Unsubscribe;
  /** Tells of each write that the server has accepted. */
  onSent(listener: (record: RecordKey) => void): Unsubscribe;
  /** Tries each write that is free to go, once. Rejects if any should be tried again later. */
  sendAll(): Promise<void>;
}

export function createOutbox(
  device: Device,
  database: AccountDatabase,
  transport: Transport,
): Outbox {
  const handlersByKind = new Map<string, ReplyHandlers<unknown>>();
  const couriersByKind = new Map<string, Courier>();
  const work = createListeners<[]>();
  const sent = createListeners<[RecordKey]>();
  let sending: RecordKey | null = null;

  function change(changeQueue: () => void): void {
    database.write(OUTBOX, changeQueue);
    work.emit();
  }

  function showSending(record: RecordKey | null): void {
    if (record === sending) return;
    sending = record;
    database.touch(OUTBOX);
  }

  async function request({ kind, method, path, body }: QueuedWrite): Promise<unknown> {
    const carried = body && couriersByKind.get(kind)?.(body);
    if (carried) return carried;

    const content = body === null ? {} : { body, headers: { 'Content-Type': 'application/json' } };
    const response = await transport(device.apiUrl + path, { method, ...content });
    return response.json();
  }

  async function send(write: QueuedWrite): Promise<void> {
    const record = { kind: write.kind, id: write.recordId };
    const handlers = handlersByKind.get(record.kind);
    // A try while offline is a long shot, and isn't worth a flicker on screen.
    if (device.network.isOnline()) showSending(record);
    try {
      const reply = await request(write);
      database.write(OUTBOX, () => {
        deleteWrite(database, write.id);
        if (!hasQueuedWrite(database, record)) handlers?.onSynced?.(reply, record.id);
      });
      sent.emit(record);
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind !== 'refused') throw error;
      database.write(OUTBOX, () => {
        if (error.status === GONE && handlers?.onGone) {
          deleteWritesTo(database, record);
          handlers.onGone(record.id);
        } else {
          markRefused(database, write.id, error.message);
        }
      });
    } finally {
      showSending(null);
    }
  }

  async function sendAll(): Promise<void> {
    let setback: unknown;
    let write = selectNextWrite(database, 0);
    while (write) {
      try {
        await send(write);
      } catch (error) {
        // These can be about the one write, so other records still get their turn.
        if (!isApiFailure(error, 'timeout', 'server', 'rateLimited')) throw error;
        setback = error;
      }
      write = selectNextWrite(database, write.id);
    }
    if (setback) throw setback;
  }

  function statuses(kind: string): (id: string) => SyncStatus {
    const queued = new Map(selectQueuedRecords(database, kind).map((row) => [row.id, row]));
    return (id) => {
      const row = queued.get(id);
      if (!row) return { syncState: 'synced', syncError: null };
      if (row.refusal !== null) return { syncState: 'failed', syncError: row.refusal };
      const isSending = sending?.kind === kind && sending.id === id;
      return { syncState: isSending ? 'syncing' : 'local', syncError: null };
    };
  }

  return {
    add: (write) => change(() => insertWrite(database, write)),
    replace: (write) =>
      change(() => {
        deleteWritesTo(database, write.record);
        insertWrite(database, write);
      }),
    retry: (record) => change(() => clearRefusal(database, record)),
    remove: (record) => change(() => deleteWritesTo(database, record)),
    sendWith: (kind, courier) => couriersByKind.set(kind, courier),
    handleReplies: (kind, handlers) => handlersByKind.set(kind, handlers),
    isQueued: (record) => hasQueuedWrite(database, record),
    statuses,
    unsyncedCount: () => countQueuedRecords(database),
    onWork: work.add,
    onSent: sent.add,
    sendAll,
  };
}
