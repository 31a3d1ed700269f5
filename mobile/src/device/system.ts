export type Unsubscribe = () => void;

export interface BatteryAdapter {
  /** Returns the charge from 0 to 100, or null when the device does not report it. */
  getLevelPercent(): Promise<number | null>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
