import type { Position } from '@beatline/mobile/src/device/location';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  buildPermissionStatuses,
  type PermissionStatuses,
} from '../../adapters/FakePermissionsAdapter';
import { convertToPosition, demo } from '../../demo';
import { NO_FAULTS, type Faults } from '../../fault-proxy/faults';

export interface PanelCheckpoint extends Position {
  id: string;
  name: string;
  qrToken: string;
}

export interface Waypoint extends Position {
  isCheckpoint: boolean;
}

export interface PanelState {
  position: Position;
  accuracyM: number;
  hasGpsSignal: boolean;
  isLocationMocked: boolean;
  routeIndex: number;
  /** Index of the route's next checkpoint. */
  legIndex: number;
  /** The remainder of the walk in progress. */
  waypoints: Waypoint[];
  speedMps: number;
  /** `nearest`, `none`, `text`, or the id of one of `checkpoints`. */
  qrSelection: string;
  qrText: string;
  checkpoints: PanelCheckpoint[];
  permissions: PermissionStatuses;
  isPromptDenied: boolean;
  isAirplaneMode: boolean;
  faults: Faults;
  isStorageFull: boolean;
  isCameraInUse: boolean;
  isBatteryOptimized: boolean;
  screenSize: 'small' | 'medium' | 'large';
  colorScheme: 'light dark' | 'light' | 'dark';
  /** Session with which the panel reads QR tokens. Null signs in as the demo admin. */
  adminToken: string | null;
  /** Null selects the fault proxy that `npm run dev` starts. */
  faultProxyUrl: string | null;
}

const INITIAL_STATE: PanelState = {
  position: convertToPosition(demo.gate),
  accuracyM: 8,
  hasGpsSignal: true,
  isLocationMocked: false,
  routeIndex: 0,
  legIndex: 0,
  waypoints: [],
  speedMps: 40,
  qrSelection: 'nearest',
  qrText: '',
  checkpoints: [],
  permissions: buildPermissionStatuses('requestable'),
  isPromptDenied: false,
  isAirplaneMode: false,
  faults: NO_FAULTS,
  isStorageFull: false,
  isCameraInUse: false,
  isBatteryOptimized: false,
  screenSize: 'medium',
  colorScheme: 'light dark',
  adminToken: null,
  faultProxyUrl: null,
};

export const usePanelStore = create(persist(() => INITIAL_STATE, { name: 'beatline-preview' }));

export function updatePanel(fields: Partial<PanelState>): void {
  usePanelStore.setState(fields);
}
