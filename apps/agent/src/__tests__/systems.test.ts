import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createLinuxSystem } from '../system/linux';
import { createMacosSystem } from '../system/macos';
import { runProgram } from '../system/programRunner';
import { createWindowsSystem } from '../system/windows';

const SYSTEM_FACTORIES = {
  linux: createLinuxSystem,
  macos: createMacosSystem,
  windows: createWindowsSystem,
};
const GEOCLUE_OUTPUT = `Client object: /org/freedesktop/GeoClue2/Client/1

New location:
Latitude:    37.000000°
Longitude:   -122.000000°
Accuracy:    25000.000000 meters
Timestamp:   Sun Mar  1 09:09:55 2026 (1772356195 seconds since the Epoch)

New location:
Latitude:    37.766400°
Longitude:   -122.448100°
Accuracy:    35.000000 meters
Description: WiFi
Timestamp:   Sun Mar  1 09:10:00 2026 (1772356200 seconds since the Epoch)`;
const TEXT_WITH_METACHARACTERS = `--help "$(echo a)" '; echo b`;

/** Every program is replaced by one that prints `output`. */
function createSystem(platform: keyof typeof SYSTEM_FACTORIES, output = '') {
  const runFakeProgram = vi.fn().mockResolvedValue(output);
  return { runFakeProgram, system: SYSTEM_FACTORIES[platform](runFakeProgram) };
}

async function getMessageCall(platform: keyof typeof SYSTEM_FACTORIES, body: string) {
  const { system, runFakeProgram } = createSystem(platform);
  await system.showMessage({ title: 'Lost', body }, new AbortController().signal);
  const [, args, { env }] = runFakeProgram.mock.lastCall;
  return { args, env };
}

describe('getCurrentFix', () => {
  it.each([
    ['linux', GEOCLUE_OUTPUT],
    ['macos', '37.766400 -122.448100 35 2026-03-01 09:10:00 +0000'],
    ['windows', '37.766400 -122.448100 35 2026-03-01T01:10:00.0000000-08:00\r\n'],
  ] as const)('parses the latest fix on %s', async (platform, output) => {
    expect(await createSystem(platform, output).system.getCurrentFix()).toEqual({
      lat: 37.7664,
      lng: -122.4481,
      accuracyM: 35,
      observedAt: '2026-03-01T09:10:00.000Z',
    });
  });

  it('rejects when the service prints no fix', async () => {
    await expect(createSystem('linux').system.getCurrentFix()).rejects.toThrow('Unexpected');
  });
});

describe('getVolume', () => {
  it.each([
    ['linux', '  Mono: Playback 35 [40%] [-39.00dB] [off]'],
    ['macos', 'output volume:40, input volume:75, alert volume:100, output muted:true'],
    ['windows', '40 True'],
  ] as const)('parses the volume on %s', async (platform, output) => {
    const volume = await createSystem(platform, output).system.getVolume();

    expect(volume).toEqual({ levelPercent: 40, isMuted: true });
  });
});

describe('locking', () => {
  it.each([
    ['linux', 'wayland', true],
    ['linux', 'tty', false],
    ['macos', 'screenLock delay is immediate', true],
    ['macos', 'screenLock delay is 300 seconds', false],
  ] as const)('on %s maps %j to canLockSession %s', async (platform, output, expected) => {
    expect(await createSystem(platform, output).system.canLockSession()).toBe(expected);
  });

  it.each([
    ['yes', 'fulfilled'],
    ['no', 'rejected'],
  ])('with LockedHint=%s on Linux is %s', async (lockedHint, expectedStatus) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { system } = createSystem('linux', lockedHint);

    const [result] = await Promise.allSettled([system.lockSession(), vi.runAllTimersAsync()]);

    expect(result.status).toBe(expectedStatus);
  });
});

describe('showMessage', () => {
  it.each(['linux', 'macos'] as const)('passes the text as an operand on %s', async (platform) => {
    const { args } = await getMessageCall(platform, TEXT_WITH_METACHARACTERS);

    expect(args.slice(-3)).toEqual(['--', 'Lost', TEXT_WITH_METACHARACTERS]);
  });

  it('passes the text only through the environment on Windows', async () => {
    const { args, env } = await getMessageCall('windows', TEXT_WITH_METACHARACTERS);

    expect(env.NEARHAND_BODY).toBe(TEXT_WITH_METACHARACTERS);
    expect(args.join(' ')).not.toContain('echo');
  });

  it('escapes notification markup on Linux', async () => {
    const { args } = await getMessageCall('linux', '<b>Ada</b> & C:\\new');

    expect(args.at(-1)).toBe('&lt;b&gt;Ada&lt;/b&gt; &amp; C:\\\\new');
  });
});

describe('runProgram', () => {
  it('passes an argument without interpreting it', async () => {
    const args = ['--print', 'process.argv[1]', '--', TEXT_WITH_METACHARACTERS];

    expect(await runProgram(process.execPath, args)).toBe(TEXT_WITH_METACHARACTERS);
  });

  it('rejects with the output of a program that fails', async () => {
    const args = ['--eval', 'console.error("No sound card."); process.exit(1)'];

    await expect(runProgram(process.execPath, args)).rejects.toThrow('No sound card.');
  });

  it('resolves when the signal ends the program', async () => {
    const controller = new AbortController();
    const args = ['--eval', 'setInterval(() => {}, 1000)'];
    const pendingOutput = runProgram(process.execPath, args, { signal: controller.signal });

    controller.abort();

    await expect(pendingOutput).resolves.toBe('');
  });
});
