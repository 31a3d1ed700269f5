import type { PushGateway, PushMessage } from '@beatline/mobile/src/device/notifications';
import type { Unsubscribe } from '@beatline/mobile/src/device/system';

/** Emits zone enter and exit messages on demand. */
export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private messageCount = 0;

  async register(token: string): Promise<void> {
    this.registeredToken = token;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitZoneAlert(type: PushMessage['type'], zoneName: string): void {
    this.messageCount += 1;
    const message: PushMessage = {
      id: `push-${this.messageCount}`,
      type,
      title: 'Zone alert',
      body: type === 'zoneEnter' ? `You entered ${zoneName}` : `You left ${zoneName}`,
    };
    this.handlers.forEach(handler => handler(message));
  }
}
