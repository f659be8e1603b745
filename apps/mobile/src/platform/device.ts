import type { DeviceCapabilities, DeviceKind } from '@nearhand/core';

import type { Unsubscribe } from './subscription';

export interface DeviceInfo {
  kind: Extract<DeviceKind, 'phone' | 'tablet' | 'watch'>;
  /** The name that the operating system gives, of any length. */
  name: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  isScreenRound: boolean;
  appVersion: string;
}

export interface DeviceControlAdapter {
  getCapabilities: () => Promise<DeviceCapabilities>;
  /** Opens Android's device admin prompt. Null where the platform has none. */
  requestDeviceAdmin: (() => Promise<void>) | null;
  /** Requires the capability `lock: 'screen'`. */
  removeDeviceAdmin: () => Promise<void>;
  /** Requires the capability `lock: 'screen'`. */
  lockScreen: () => Promise<void>;
  /** Requires the capability `erase: 'factoryReset'`. */
  resetToFactorySettings: () => Promise<void>;
}

export interface SoundAdapter {
  /** Loops the locator sound. Resolves with `muted`, and plays nothing, when it cannot be heard. */
  startSound: () => Promise<'playing' | 'muted'>;
  stopSound: () => Promise<void>;
}

export interface BatteryAdapter {
  /** An integer from 0 to 100, or null when unknown. */
  getLevelPercent: () => Promise<number | null>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'notEnrolled';

export interface LocalAuthenticationAdapter {
  /** Asks for a biometric or the passcode. `notEnrolled`: the phone has neither. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationResult>;
}

export type HapticStrength = 'light' | 'medium' | 'heavy';

export interface HapticsAdapter {
  playImpact: (strength: HapticStrength) => void;
}

export interface ScreenAdapter {
  keepAwake: () => Unsubscribe;
  hideSplashScreen: () => void;
}
