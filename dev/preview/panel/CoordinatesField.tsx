import type { Position } from '@beatline/mobile/src/device/location';
import { useState, type ReactElement } from 'react';

import { updatePanel, usePanelStore } from '../device/panelStore';

function parsePosition(text: string): Position | null {
  const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Applies the typed position on Enter or on blur. */
export function CoordinatesField(): ReactElement {
  const { lat, lng } = usePanelStore(state => state.position);
  const [draft, setDraft] = useState<string | null>(null);
  const draftPosition = draft === null ? null : parsePosition(draft);

  function applyDraft(): void {
    if (draftPosition) {
      updatePanel({ position: draftPosition, waypoints: [] });
    }
    setDraft(null);
  }

  return (
    <label className="field">
      Coordinates
      <input
        type="text"
        placeholder="Latitude, longitude"
        value={draft ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        aria-invalid={draft !== null && draftPosition === null}
        onChange={event => setDraft(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && applyDraft()}
        onBlur={applyDraft}
      />
    </label>
  );
}
