import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { PhoneState } from '../stand-ins/state';
import type { Disk } from '../stand-ins/storage';
import type { PreviewChoices } from './preview';

// Session storage belongs to one tab and outlives a reload, so each tab is a phone of its own.
// It holds about 5 MB, which is why the databases are compressed.
const STORAGE_KEY = 'phone';
const AS_LATIN_1 = true;

interface SavedPhone {
  state: PhoneState;
  disk: Disk;
  choices: PreviewChoices;
}

export function savePhone(phone: SavedPhone): void {
  const json = JSON.stringify(phone, (_key, value: unknown) =>
    value instanceof Uint8Array ? { deflated: strFromU8(deflateSync(value), AS_LATIN_1) } : value,
  );
  sessionStorage.setItem(STORAGE_KEY, json);
}

export function loadPhone(): Partial<SavedPhone> {
  const json = sessionStorage.getItem(STORAGE_KEY) ?? '{}';
  return JSON.parse(json, (_key, value: { deflated?: string } | null) =>
    value?.deflated ? inflateSync(strToU8(value.deflated, AS_LATIN_1)) : value,
  );
}

export function forgetPhone(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}
