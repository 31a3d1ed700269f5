import { ArrowRight, LocateFixed } from 'lucide-react';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useMap, useMapEvents } from 'react-leaflet';

import { MapOverlay } from '@/components/map/map-overlay';
import { useIsWorldView } from '@/components/map/use-is-world-view';
import { FormError } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useZones } from '@/lib/query/configuration';
import { parsePosition } from '@/lib/zones/coordinates';

const SITE_ZOOM = 16;

/** Moves the map to typed coordinates or to the browser's position. */
export function LocationTools(): ReactNode {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isLocating, setIsLocating] = useState(false);
  const hasNoZones = useZones().data?.length === 0;
  const map = useMap();
  const isWorldView = useIsWorldView();
  useMapEvents({
    locationfound: () => setIsLocating(false),
    locationerror: () => {
      setIsLocating(false);
      setErrorMessage("Your browser didn't share your location. Allow it, or type coordinates.");
    },
    movestart: () => setErrorMessage(undefined),
  });

  function centerOnCoordinates(event: SyntheticEvent): void {
    event.preventDefault();
    const position = parsePosition(text);
    if (position) {
      map.setView(position, SITE_ZOOM, { animate: false });
    } else {
      setErrorMessage('Type latitude, longitude, such as 53.6385, -0.1822.');
    }
  }

  function centerOnBrowserPosition(): void {
    setIsLocating(true);
    map.locate({ setView: true, maxZoom: SITE_ZOOM });
  }

  return (
    <MapOverlay className="top-4 left-4 grid w-80 max-w-[calc(100%-2rem)] gap-2">
      <form onSubmit={centerOnCoordinates} className="flex gap-2 *:shadow-card">
        <Input
          aria-label="Go to coordinates"
          placeholder="Go to coordinates"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <IconButton type="submit" icon={ArrowRight} label="Go" />
        <IconButton
          icon={LocateFixed}
          label="My location"
          isLoading={isLocating}
          onClick={centerOnBrowserPosition}
        />
      </form>
      <FormError message={errorMessage} />
      {hasNoZones && isWorldView && !errorMessage && (
        <Notice>Find your site first: type its coordinates, or use your location.</Notice>
      )}
    </MapOverlay>
  );
}
