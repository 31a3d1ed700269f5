import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatTime } from '../../formatting/time';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices, useSession } from '../../hooks/useServices';
import { useDuty } from '../../hooks/useStores';
import { SHIFT_END_WARNING_MS } from '../../services/duty/DutyService';
import { Banner } from '../common';

/** Warns of whatever limits tracking now, or is about to stop it. */
export function TrackingBanners(): ReactElement {
  const { device } = useServices();
  const permissions = useStore(device.store, state => state.permissions);
  const isStorageFull = useStore(useSession().outbox.points.store, state => state.isStorageFull);
  const { shift } = useDuty();
  const nowMs = useNowMs(15_000);
  const isLocationGranted = permissions.location === 'granted';

  return (
    <>
      {!isLocationGranted && (
        <Banner
          tone="danger"
          icon="location-off"
          title="Location access is off"
          message={`You can't check in or patrol. ${permissions.location === 'blocked' ? 'Open settings' : 'Tap'} to allow precise location.`}
          onPress={() => device.requestPermission('location')}
        />
      )}
      {shift && isLocationGranted && permissions.backgroundLocation !== 'granted' && (
        <Banner
          tone="warning"
          icon="location-disabled"
          message="Background location is off. Tracking runs only while Beatline is open."
          onPress={() => device.requestPermission('backgroundLocation')}
        />
      )}
      {shift && Date.parse(shift.autoEndAt) - nowMs <= SHIFT_END_WARNING_MS && (
        <Banner
          tone="warning"
          icon="alarm"
          title={`Your shift ends automatically at ${formatTime(shift.autoEndAt)}`}
          message="Check out first, so your hours count."
        />
      )}
      {shift && isStorageFull && (
        <Banner
          tone="danger"
          icon="sd-card-alert"
          title="Your phone's storage is full"
          message="Free some space so that your work can be saved."
        />
      )}
    </>
  );
}
