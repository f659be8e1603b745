import { execa, type Options, type ResultPromise } from 'execa';

export const PREVIEW_DIRECTORY_URL = new URL('preview/', import.meta.url);

const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line on the preview, with no network access and no terminal input. */
export function runExpoCli(args: string[], options: Options = {}): ResultPromise {
  return execa('expo', args, {
    ...options,
    cwd: PREVIEW_DIRECTORY_URL,
    preferLocal: true,
    stdin: 'ignore',
    env: { ...OFFLINE_ENV, ...options.env },
  });
}
