import type { Device } from '@/device/device';
import { simulateLocation } from './location';
import type { AppProcess } from './state';
import { simulateStepCounter } from './step-counter';
import type { SimulatedStorage } from './storage';

interface Parts extends Pick<Device, 'apiUrl' | 'clock' | 'network' | 'views'> {
  process: AppProcess;
  storage: SimulatedStorage;
  launchUrl: string | null;
  linkListeners: Set<(url: string) => void>;
}

/** The simulated phone as one process of the app sees it. */
export function simulateDevice(parts: Parts): Device {
  const { process, storage, launchUrl, linkListeners, ...handedIn } = parts;
  const { getState, setState } = process.phone;

  function note(list: 'spoken' | 'shared' | 'copied' | 'openedUrls', text: string): void {
    setState((state) => ({ [list]: [...state[list], text] }));
  }

  function count(tally: 'settingsOpenings' | 'vibrations'): void {
    setState((state) => ({ [tally]: state[tally] + 1 }));
  }

  return {
    ...handedIn,
    lifecycle: {
      isForeground: () => !getState().isLocked,
      onChange: (listener) => process.watch('isLocked', (isLocked) => listener(!isLocked)),
    },
    links: {
      initialUrl: async () => launchUrl,
      onUrl(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
      openUrl: async (url) => note('openedUrls', url),
      openSettings: async () => count('settingsOpenings'),
    },
    locale: { region: () => getState().region, timeZone: () => getState().timeZone },
    location: simulateLocation(process.phone),
    preferences: storage.preferences,
    secrets: storage.secrets,
    sharing: {
      share: async (text) => note('shared', text),
      copy: async (text) => note('copied', text),
    },
    stepCounter: simulateStepCounter(process),
    voice: { say: (sentence) => note('spoken', sentence), vibrate: () => count('vibrations') },
    newUuid: () => crypto.randomUUID(),
    openDatabase: storage.openDatabase,
    deleteDatabase: storage.deleteDatabase,
  };
}
