import type { DeviceInfo } from '../../../apps/mobile/src/platform/device';

export interface PhoneModel {
  screenSize: { width: number; height: number };
  cornerRadius: number;
  deviceInfo: Pick<DeviceInfo, 'kind' | 'isScreenRound'>;
}

export const PHONE_MODELS = {
  phone: {
    screenSize: { width: 390, height: 844 },
    cornerRadius: 44,
    deviceInfo: { kind: 'phone', isScreenRound: false },
  },
  smallPhone: {
    screenSize: { width: 360, height: 640 },
    cornerRadius: 20,
    deviceInfo: { kind: 'phone', isScreenRound: false },
  },
  roundWatch: {
    screenSize: { width: 227, height: 227 },
    cornerRadius: 114,
    deviceInfo: { kind: 'watch', isScreenRound: true },
  },
  squareWatch: {
    screenSize: { width: 198, height: 242 },
    cornerRadius: 40,
    deviceInfo: { kind: 'watch', isScreenRound: false },
  },
} satisfies Record<string, PhoneModel>;

export type PhoneModelName = keyof typeof PHONE_MODELS;
