import { parseResponse } from 'hono/client';
import type { InferResponseType } from 'hono/client';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { documentNamed } from '@/database/documents.table';
import { selectLastBody } from '@/database/outbox.table';
import type { AccountBase } from './account-base';
import type { ApiClient } from './api/api-client';
import { isApiFailure } from './api/api-error';

export type User = InferResponseType<ApiClient['me']['$get'], 200>;

type ProfileChanges = Partial<
  Pick<User, 'units' | 'weightKg' | 'stepGoal'> & { displayName: string }
>;

export interface Profile {
  /** The user as the server last had them, with any queued changes on top. */
  store: StoreApi<User>;
  update(changes: ProfileChanges): void;
  /** The server's reason, while it has refused the queued changes. */
  refusal(): string | null;
  retryChanges(): void;
  /** Goes back to the profile as the server has it. */
  undoChanges(): void;
}

export function createProfile(base: AccountBase, signedInUser?: User): Profile {
  const { api, database, device, outbox, sync } = base;
  const record = { kind: 'profile', id: base.id };
  const confirmed = documentNamed<User>(database, 'user');
  if (signedInUser) confirmed.write(signedInUser);

  const queuedChanges = (): ProfileChanges | null => selectLastBody(database, record);

  function readUser(): User {
    const user = confirmed.read();
    if (!user) throw new Error('The account was opened before its user was stored.');
    return { ...user, ...queuedChanges() };
  }

  const store = createStore(readUser);

  function publish(): void {
    const user = readUser();
    if (!shallow(user, store.getState())) store.setState(user);
  }

  function confirm(user: User): void {
    confirmed.write(user);
    publish();
  }

  async function sendTimeZone(timeZone: string): Promise<void> {
    try {
      confirm(await parseResponse(api.me.$patch({ json: { timeZone } })));
    } catch (error) {
      // The server keeps the last zone that it knew, and the user can do nothing about this one.
      if (!isApiFailure(error, 'refused')) throw error;
    }
  }

  outbox.handleReplies(record.kind, { onSynced: confirm });
  sync.addPull(async () => {
    const user = await parseResponse(api.me.$get());
    confirm(user);
    const timeZone = device.locale.timeZone();
    if (user.timeZone !== timeZone) await sendTimeZone(timeZone);
  });

  return {
    store,
    update(changes) {
      const body = { ...queuedChanges(), ...changes };
      outbox.replace({ record, method: 'PATCH', path: '/me', body });
      publish();
    },
    refusal: () => outbox.statuses(record.kind)(record.id).syncError,
    retryChanges: () => outbox.retry(record),
    undoChanges() {
      outbox.remove(record);
      publish();
    },
  };
}
