import type { Database } from '@/device/database';
import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import { MIGRATIONS } from './migrations';

/** The name of some stored data that screens watch, such as a table. */
export type Topic = string;

export interface AccountDatabase extends Pick<Database, 'run' | 'all' | 'first'> {
  /** Runs `work` in a transaction, or in the one under way. Watchers hear after the commit. */
  write(topic: Topic, work: () => void): void;
  /** Tells watchers of a change that isn't stored. */
  touch(topic: Topic): void;
  /** Rises whenever one of the topics changes. */
  versionOf(topics: readonly Topic[]): number;
  watch(listener: () => void): Unsubscribe;
}

export function openAccountDatabase(connection: Database): AccountDatabase {
  migrate(connection);

  const versions = new Map<Topic, number>();
  const watchers = createListeners<[]>();
  let isWriting = false;

  function touch(topic: Topic): void {
    versions.set(topic, (versions.get(topic) ?? 0) + 1);
    if (!isWriting) watchers.emit();
  }

  function transact(work: () => void): void {
    isWriting = true;
    try {
      connection.transaction(work);
    } finally {
      isWriting = false;
    }
  }

  return {
    run: (sql, params) => connection.run(sql, params),
    all: (sql, params) => connection.all(sql, params),
    first: (sql, params) => connection.first(sql, params),
    write(topic, work) {
      if (isWriting) work();
      else transact(work);
      touch(topic);
    },
    touch,
    versionOf: (topics) => topics.reduce((sum, topic) => sum + (versions.get(topic) ?? 0), 0),
    watch: watchers.add,
  };
}

function migrate(connection: Database): void {
  const applied = connection.first<{ user_version: number }>('PRAGMA user_version');
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < (applied?.user_version ?? 0)) continue;
    connection.transaction(() => {
      connection.exec(sql);
      connection.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
