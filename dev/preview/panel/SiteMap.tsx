import type { MapMarker, MapShape } from '@beatline/mobile/src/device/map';
import type { ReactElement } from 'react';

import { FakeMapView } from '../../adapters/browser/FakeBrowserMapAdapter';
import { demo } from '../../demo';
import sitePlanUrl from '../../demo/site-plan.png';
import { updatePanel, usePanelStore } from '../device/panelStore';

const { bounds } = demo.sitePlan;

export function SiteMap(): ReactElement {
  const { position, checkpoints, waypoints } = usePanelStore();
  const markers: MapMarker[] = [
    ...checkpoints.map(checkpoint => ({
      id: checkpoint.id,
      position: checkpoint,
      view: <span className="checkpoint-marker" />,
    })),
    { id: 'phone', position, view: <span className="phone-marker" /> },
  ];
  const remainingPath: MapShape = {
    id: 'walk',
    type: 'polyline',
    positions: [position, ...waypoints],
    style: { strokeColor: '#2563eb', strokeWidth: 2, isDashed: true },
  };
  return (
    <div className="site-map">
      <FakeMapView
        accessibilityLabel="Site map. Click to move the phone."
        viewport={bounds}
        imageOverlays={[{ id: 'sitePlan', uri: sitePlanUrl, bounds }]}
        shapes={[remainingPath]}
        markers={markers}
        isInteractive
        isDark={false}
        onPress={target => updatePanel({ position: target, waypoints: [] })}
      />
    </div>
  );
}
