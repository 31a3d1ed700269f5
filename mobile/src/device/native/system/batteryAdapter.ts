import { getBatteryLevel } from 'react-native-device-info';

import type { BatteryAdapter } from '../../system';
import { convertToLevelPercent } from './batteryLevel';

export const batteryAdapter: BatteryAdapter = {
  getLevelPercent: async () => convertToLevelPercent(await getBatteryLevel()),
};
