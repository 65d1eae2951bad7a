import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Share } from 'react-native';
import { appConfig } from './config.adapter';
import { deleteDatabase, openDatabase } from './database.adapter';
import type { Device, Lifecycle, Links, Locale, Sharing } from './device';
import { location } from './location.adapter';
import { network } from './network.adapter';
import { stepCounter } from './step-counter.adapter';
import { preferences, secrets } from './storage.adapter';
import { views } from './views.adapter';
import { voice } from './voice.adapter';

const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

const links: Links = {
  initialUrl: Linking.getInitialURL,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
};

const locale: Locale = {
  region: () => getLocales()[0].regionCode,
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

const sharing: Sharing = {
  async share(message) {
    await Share.share({ message });
  },
  async copy(text) {
    await setStringAsync(text);
  },
};

export const device: Device = {
  apiUrl: appConfig.apiUrl,
  clock: { now: Date.now },
  lifecycle,
  links,
  locale,
  location,
  network,
  preferences,
  secrets,
  sharing,
  stepCounter,
  views,
  voice,
  newUuid: randomUUID,
  openDatabase,
  deleteDatabase,
};
