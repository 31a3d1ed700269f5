import { Footprints } from 'lucide-react';
import type { ReactElement } from 'react';

import { demo, POSITIONS } from '../../demo';
import { updatePanel, usePanelStore } from '../device/panelStore';
import { buildWaypoints } from '../device/walk';
import { Section, Select } from './controls';

const ROUTE_OPTIONS = demo.routes.map((route, index) => ({ value: index, label: route.name }));
const SPEED_OPTIONS = [
  { value: 1.4, label: 'Walking pace' },
  { value: 14, label: '10 times faster' },
  { value: 40, label: '30 times faster' },
];

function WalkButtons(): ReactElement {
  const { routeIndex, legIndex, waypoints } = usePanelStore();
  const remainingLegs = demo.routes[routeIndex]?.legs.slice(legIndex) ?? [];
  const [nextLeg] = remainingLegs;

  if (waypoints.length > 0) {
    return <button onClick={() => updatePanel({ waypoints: [] })}>Stop walking</button>;
  }
  if (nextLeg === undefined) {
    return (
      <button onClick={() => updatePanel({ position: POSITIONS.gate, legIndex: 0 })}>
        Return to the gate
      </button>
    );
  }
  return (
    <>
      <button
        className="primary"
        onClick={() => updatePanel({ waypoints: buildWaypoints([nextLeg]) })}
      >
        Walk to {legIndex + 1}. {nextLeg.checkpoint}
      </button>
      <button onClick={() => updatePanel({ waypoints: buildWaypoints(remainingLegs) })}>
        Walk to the end
      </button>
      <button
        onClick={() =>
          updatePanel({ waypoints: [{ ...POSITIONS.outside300M, isCheckpoint: false }] })
        }
      >
        Walk off site
      </button>
    </>
  );
}

export function WalkSection(): ReactElement {
  const { routeIndex, speedMps } = usePanelStore();
  return (
    <Section icon={Footprints} title="Walk a route">
      <Select
        label="Route"
        value={routeIndex}
        options={ROUTE_OPTIONS}
        onChange={index => updatePanel({ routeIndex: index, legIndex: 0, waypoints: [] })}
      />
      <Select
        label="Speed"
        value={speedMps}
        options={SPEED_OPTIONS}
        onChange={value => updatePanel({ speedMps: value })}
      />
      <div className="buttons">
        <WalkButtons />
      </div>
    </Section>
  );
}
