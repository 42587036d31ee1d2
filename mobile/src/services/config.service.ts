import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({
  serverUrl: z.string().optional(),
  sentryDsn: z.string().optional(),
});

/** What app.config.ts fixed when the app was built. */
export const buildConfig = {
  ...extraSchema.parse(Constants.expoConfig?.extra ?? {}),
  version: Constants.expoConfig?.version,
};
