import { captureException, init, setTag } from '@sentry/react-native';

import { createCrashReporterAdapter } from '../crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
  createReactNativeRewriteFrames: jest.fn(),
  dedupeIntegration: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
}));

const CONFIG = {
  apiUrl: 'https://find.example.com',
  appVersion: '1.0.0',
  sentryDsn: 'https://key@sentry.example.com/1',
};

it('does not start Sentry without a DSN', () => {
  createCrashReporterAdapter({ ...CONFIG, sentryDsn: undefined });

  expect(init).not.toHaveBeenCalled();
});

it.each(['enableNative', 'defaultIntegrations', 'enableAutoSessionTracking', 'sendClientReports'])(
  'turns %s off',
  (optionName) => {
    createCrashReporterAdapter(CONFIG);

    expect(init).toHaveBeenCalledWith(expect.objectContaining({ [optionName]: false }));
  },
);

it('sends a reported error', () => {
  const error = new Error('Render failed.');

  createCrashReporterAdapter(CONFIG).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

it('tags reports with the screen name', () => {
  createCrashReporterAdapter(CONFIG).setScreenName('Settings');

  expect(setTag).toHaveBeenCalledWith('screen', 'Settings');
});
