import type { BatteryAdapter } from '@beatline/mobile/src/device/system';

export class FakeBatteryAdapter implements BatteryAdapter {
  levelPercent: number | null = 82;

  async getLevelPercent(): Promise<number | null> {
    return this.levelPercent;
  }
}
