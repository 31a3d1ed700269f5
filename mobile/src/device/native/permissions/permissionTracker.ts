import type { PermissionStatus as NativeStatus } from 'react-native-permissions';

import type { PermissionName, PermissionsAdapter, PermissionStatus } from '../../permissions';

export interface PermissionHandler {
  check(): Promise<NativeStatus>;
  request(): Promise<NativeStatus>;
}

export type PermissionHandlers = Record<PermissionName, PermissionHandler>;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/**
 * Android reports `blocked` only in response to a request, and `denied` on every later check. The
 * tracker remembers it, so that a screen keeps offering system settings instead of a prompt that
 * no longer appears.
 */
export function createPermissionTracker(
  handlers: PermissionHandlers,
): Pick<PermissionsAdapter, 'checkPermission' | 'requestPermission'> {
  const lastStatuses = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = STATUS_BY_NATIVE_STATUS[await handlers[name].check()];
      if (status === 'requestable' && lastStatuses.get(name) === 'blocked') {
        return 'blocked';
      }
      lastStatuses.set(name, status);
      return status;
    },

    async requestPermission(name) {
      const status = STATUS_BY_NATIVE_STATUS[await handlers[name].request()];
      lastStatuses.set(name, status);
      return status;
    },
  };
}
