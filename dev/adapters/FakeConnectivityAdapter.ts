import type { ConnectivityAdapter, Unsubscribe } from '@beatline/mobile/src/device/system';

/** Reports a connection state. It does not block requests; the fault proxy does. */
export class FakeConnectivityAdapter implements ConnectivityAdapter {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) {
      return;
    }
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
