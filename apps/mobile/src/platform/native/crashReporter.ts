import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
  setTag,
} from '@sentry/react-native';

import type { CrashReporterAdapter } from '../system';
import type { BuildConfig } from './buildConfig';

/** Without a `sentryDsn`, Sentry has no client, installs no handler and sends nothing. */
export function createCrashReporterAdapter({
  sentryDsn,
  appVersion,
}: BuildConfig): CrashReporterAdapter {
  if (sentryDsn !== undefined) {
    init({
      dsn: sentryDsn,
      release: `nearhand@${appVersion}`,
      // The native SDK stores unsent reports, and records request URLs and device identifiers.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      // The default integrations add breadcrumbs with request URLs and console output.
      defaultIntegrations: false,
      integrations: [
        reactNativeErrorHandlersIntegration(),
        createReactNativeRewriteFrames(),
        dedupeIntegration(),
      ],
    });
  }

  return {
    reportError: (error) => void captureException(error),
    setScreenName: (screenName) => setTag('screen', screenName),
  };
}
