import { Asset } from 'expo-asset';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import { getVolume } from 'react-native-volume-manager';

import locatorSound from '../../../assets/locator.wav';
import { getDeviceControlModule } from '../../../modules/device-control';
import type { SoundAdapter } from '../device';

/** Uses the alarm stream, because silent mode and the media volume do not affect it. */
function createAndroidAdapter(): SoundAdapter {
  const nativeModule = getDeviceControlModule();
  let volumeToRestore: number | null = null;

  return {
    startSound: async () => {
      const { localUri, uri } = await Asset.fromModule(locatorSound).downloadAsync();

      // Do Not Disturb can mute alarms, and an app cannot override it.
      const volume = nativeModule.getAlarmVolume();
      if (volume === 0) {
        return 'muted';
      }

      nativeModule.startAlarm(localUri ?? uri);
      volumeToRestore ??= volume;
      nativeModule.setAlarmVolume(nativeModule.getMaxAlarmVolume());
      return 'playing';
    },

    stopSound: () => {
      nativeModule.stopAlarm();
      if (volumeToRestore !== null) {
        nativeModule.setAlarmVolume(volumeToRestore);
        volumeToRestore = null;
      }
      return Promise.resolve();
    },
  };
}

/** Plays at the media volume, which an app cannot raise. The silent switch does not affect it. */
function createIosAdapter(): SoundAdapter {
  let player: AudioPlayer | null = null;

  return {
    startSound: async () => {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // iOS refuses to activate an exclusive audio session in the background.
        interruptionMode: 'mixWithOthers',
      });
      // Only an active session reports the current volume.
      await setIsAudioActiveAsync(true);

      const { volume } = await getVolume();
      if (volume === 0) {
        return 'muted';
      }

      player ??= createAudioPlayer(locatorSound);
      player.loop = true;
      player.play();
      return 'playing';
    },

    stopSound: () => {
      player?.pause();
      return Promise.resolve();
    },
  };
}

export function createSoundAdapter(): SoundAdapter {
  return Platform.OS === 'android' ? createAndroidAdapter() : createIosAdapter();
}
