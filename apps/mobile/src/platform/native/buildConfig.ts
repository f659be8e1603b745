import Constants from 'expo-constants';
import * as z from 'zod';

const buildConfigSchema = z.object({
  appVersion: z.string(),
  apiUrl: z
    .url({
      protocol: /^https?$/,
      error: 'EXPO_PUBLIC_API_URL must be an http or https URL. Set it in apps/mobile/.env.',
    })
    .overwrite((url) => url.replace(/\/$/, '')),
  sentryDsn: z.string().optional(),
});
export type BuildConfig = z.output<typeof buildConfigSchema>;

/** Reads the values that `app.config.ts` took from the environment at build time. */
export function readBuildConfig(): BuildConfig {
  const { expoConfig } = Constants;
  const result = buildConfigSchema.safeParse({
    ...expoConfig?.extra,
    appVersion: expoConfig?.version,
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
