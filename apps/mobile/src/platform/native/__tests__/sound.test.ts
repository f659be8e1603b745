import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getVolume } from 'react-native-volume-manager';

import { createSoundAdapter } from '../sound';
import { mockAndroid } from './platformMocks';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///sound.wav' }) }) },
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('react-native-volume-manager', () => ({ getVolume: jest.fn() }));

describe('on Android', () => {
  const MAX_VOLUME = 7;

  function createAdapter(initialVolume: number) {
    const nativeModule = mockAndroid();
    nativeModule.getMaxAlarmVolume.mockReturnValue(MAX_VOLUME);
    nativeModule.getAlarmVolume.mockReturnValue(initialVolume);
    nativeModule.setAlarmVolume.mockImplementation(nativeModule.getAlarmVolume.mockReturnValue);
    return { nativeModule, adapter: createSoundAdapter() };
  }

  it('plays at the maximum alarm volume', async () => {
    const { adapter, nativeModule } = createAdapter(2);

    await adapter.startSound();

    expect(nativeModule.startAlarm).toHaveBeenCalledWith('file:///sound.wav');
    expect(nativeModule.getAlarmVolume()).toBe(MAX_VOLUME);
  });

  it('restores the original volume after a repeated start', async () => {
    const { adapter, nativeModule } = createAdapter(2);
    await adapter.startSound();
    await adapter.startSound();

    await adapter.stopSound();

    expect(nativeModule.getAlarmVolume()).toBe(2);
  });

  it('reports muted while Do Not Disturb silences alarms', async () => {
    const { adapter, nativeModule } = createAdapter(0);

    expect(await adapter.startSound()).toBe('muted');
    expect(nativeModule.startAlarm).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  function createAdapter(volume: number) {
    const player = { loop: false, play: jest.fn(), pause: jest.fn() };
    jest.mocked(createAudioPlayer).mockReturnValue(player);
    jest.mocked(getVolume).mockResolvedValue({ volume });
    return { player, adapter: createSoundAdapter() };
  }

  it('loops the sound', async () => {
    const { adapter, player } = createAdapter(0.5);

    await adapter.startSound();

    expect(player.loop).toBe(true);
    expect(player.play).toHaveBeenCalled();
  });

  it('uses an audio mode that works on a silenced phone in the background', async () => {
    await createAdapter(0.5).adapter.startSound();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('reports muted at media volume zero', async () => {
    const { adapter, player } = createAdapter(0);

    expect(await adapter.startSound()).toBe('muted');
    expect(player.play).not.toHaveBeenCalled();
  });

  it('stops the sound', async () => {
    const { adapter, player } = createAdapter(0.5);
    await adapter.startSound();

    await adapter.stopSound();

    expect(player.pause).toHaveBeenCalled();
  });
});
