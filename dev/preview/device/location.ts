import type { FakeLocationAdapter } from '../../adapters/FakeLocationAdapter';
import { updatePanel, usePanelStore } from './panelStore';
import { advanceWalk } from './walk';

const FIX_INTERVAL_MS = 1000;

function emitCurrentFix(location: FakeLocationAdapter): void {
  const state = usePanelStore.getState();
  if (state.permissions.location !== 'granted') {
    location.emitError('permissionDenied');
  } else if (state.hasGpsSignal) {
    location.emitFix({
      ...state.position,
      accuracyM: state.accuracyM,
      speed: state.waypoints.length > 0 ? state.speedMps : 0,
      mocked: state.isLocationMocked,
    });
  }
}

/** Emits the panel's position every second, on every change, and when a watch starts. */
export function startLocationUpdates(location: FakeLocationAdapter): void {
  location.onWatchStart = () => emitCurrentFix(location);
  usePanelStore.subscribe((state, previous) => {
    if (state.position !== previous.position || state.accuracyM !== previous.accuracyM) {
      emitCurrentFix(location);
    }
  });
  setInterval(() => {
    const state = usePanelStore.getState();
    if (state.waypoints.length > 0) {
      updatePanel(advanceWalk(state, (state.speedMps * FIX_INTERVAL_MS) / 1000));
    } else {
      emitCurrentFix(location);
    }
  }, FIX_INTERVAL_MS);
}
