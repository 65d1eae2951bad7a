import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const extra = z
  .object({
    apiUrl: z.string("Set API_URL to the server's address, then build or start the app again."),
    hasMapsKey: z.object({ ios: z.boolean(), android: z.boolean() }),
  })
  .parse(Constants.expoConfig?.extra);

/** What app.config.ts read from the environment. */
export const appConfig = {
  apiUrl: extra.apiUrl,
  hasMapsKey: Platform.OS === 'ios' ? extra.hasMapsKey.ios : extra.hasMapsKey.android,
};
