import type { SqlJsStatic } from 'sql.js';
import type { KeyValueStore, SecretStore } from '@/device/storage';
import { MemoryDatabase } from './sqlite';
import type { PhoneStore } from './state';

/** A copy of all that the app has stored. */
export interface Disk {
  preferences: [key: string, value: string][];
  secrets: [key: string, value: string][];
  databases: [name: string, file: Uint8Array][];
}

export const EMPTY_DISK: Disk = { preferences: [], secrets: [], databases: [] };

/** One process's storage. It works on its own copy, so a killed app can't reach the next one's. */
export class SimulatedStorage {
  private readonly preferenceValues: Map<string, string>;
  private readonly secretValues: Map<string, string>;
  private readonly databases: Map<string, MemoryDatabase>;

  constructor(
    private readonly sqlite: SqlJsStatic,
    private readonly phone: PhoneStore,
    disk: Disk,
  ) {
    this.preferenceValues = new Map(disk.preferences);
    this.secretValues = new Map(disk.secrets);
    this.databases = new Map(
      disk.databases.map(([name, file]) => [name, new MemoryDatabase(sqlite, file)]),
    );
  }

  readonly preferences: KeyValueStore = {
    getItem: (key) => this.preferenceValues.get(key) ?? null,
    setItem: (key, value) => void this.preferenceValues.set(key, value),
    removeItem: (key) => void this.preferenceValues.delete(key),
  };

  readonly secrets: SecretStore = {
    read: async (key) => this.keychain().get(key) ?? null,
    write: async (key, value) => void this.keychain().set(key, value),
    remove: async (key) => void this.keychain().delete(key),
  };

  openDatabase = (name: string): MemoryDatabase => {
    const database = this.databases.get(name) ?? new MemoryDatabase(this.sqlite);
    this.databases.set(name, database);
    return database;
  };

  deleteDatabase = (name: string): void => void this.databases.delete(name);

  toDisk(): Disk {
    return {
      preferences: [...this.preferenceValues],
      secrets: [...this.secretValues],
      databases: [...this.databases].map(([name, database]) => [name, database.toFile()]),
    };
  }

  private keychain(): Map<string, string> {
    if (!this.phone.getState().isKeychainOpen) throw new Error('User interaction is not allowed.');
    return this.secretValues;
  }
}
