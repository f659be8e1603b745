import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryAdapter } from '../device';

export const batteryAdapter: BatteryAdapter = {
  getLevelPercent: async () => {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
