import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;

/** The host of the server's PUBLIC_URL. Without it, an invite link opens its landing page. */
const linkHost = process.env.INVITE_LINK_HOST;

const APP_ID = 'app.wayfellow';

const inviteLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: { scheme: 'https', host: linkHost, pathPrefix: '/join/' },
};

const config: ExpoConfig = {
  name: 'Wayfellow',
  slug: 'wayfellow',
  scheme: 'wayfellow',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: '#0A6FDB' },
    intentFilters: linkHost ? [inviteLinkFilter] : undefined,
    // A backup would restore the location task's registration without its recording.
    allowBackup: false,
    permissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.health.READ_STEPS',
      'android.permission.POST_NOTIFICATIONS',
      // Fixes are delivered as persisted jobs, and the first one crashes the app without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wayfellow uses your location to record your route and distance, and to find groups near you.',
        locationAlwaysAndWhenInUsePermission:
          'Wayfellow keeps recording your route while the screen is off, until you tap Finish.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sensors',
      { motionPermission: 'Wayfellow counts your steps towards your daily goal and streak.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F5F5F5',
        dark: { backgroundColor: '#060607' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
    'react-native-health-connect',
    // react-native-health-connect doesn't build for anything older.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  extra: {
    apiUrl: process.env.API_URL?.replace(/\/+$/, ''),
    hasMapsKey: { ios: Boolean(iosMapsKey), android: Boolean(androidMapsKey) },
  },
};

// Audio is for cues on a locked phone. expo-task-manager would add "fetch", which we don't use.
export default withInfoPlist(config, (withPlist) => {
  withPlist.modResults.UIBackgroundModes = ['audio', 'location'];
  return withPlist;
});
