import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { documentNamed } from '@/database/documents.table';
import type { AccountBase } from './account-base';

/** How a recording reaches a mover who isn't looking at the screen. */
export interface Cues {
  store: StoreApi<{ isOn: boolean }>;
  setOn(isOn: boolean): void;
  /** Vibrates and speaks, unless cues are switched off. */
  give(sentence: string): void;
}

export function createCues({ database, device }: AccountBase): Cues {
  const stored = documentNamed<boolean>(database, 'cues-on');
  const store = createStore(() => ({ isOn: stored.read() ?? true }));

  return {
    store,
    setOn(isOn) {
      stored.write(isOn);
      store.setState({ isOn });
    },
    give(sentence) {
      if (!store.getState().isOn) return;
      device.voice.vibrate();
      device.voice.say(sentence);
    },
  };
}
