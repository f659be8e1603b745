import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function readNativeConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = readNativeConfig();
const androidPermissions = android.manifest.manifest['uses-permission']
  .map(({ $: attributes }) => attributes)
  .filter((attributes) => attributes['tools:node'] !== 'remove');

function findAndroidPermission(name: string) {
  return androidPermissions.find(
    (attributes) => attributes['android:name'] === `android.permission.${name}`,
  );
}

describe('iOS', () => {
  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has only the background modes that the app uses', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location', 'bluetooth-central', 'audio']);
  });

  it("has no library's default usage description", () => {
    const defaultDescriptions = Object.entries(ios.infoPlist).filter(
      ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Nearhand'),
    );

    expect(defaultDescriptions).toEqual([]);
  });
});

describe('Android', () => {
  it.each(['ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION', 'RECEIVE_BOOT_COMPLETED'])(
    'declares %s',
    (name) => {
      expect(findAndroidPermission(name)).toBeDefined();
    },
  );

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
    'does not declare %s',
    (name) => {
      expect(findAndroidPermission(name)).toBeUndefined();
    },
  );

  it('removes neverForLocation from BLUETOOTH_SCAN', () => {
    expect(findAndroidPermission('BLUETOOTH_SCAN')).toMatchObject({
      'tools:remove': 'android:usesPermissionFlags',
    });
  });
});
