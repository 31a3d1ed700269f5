import { RotateCw } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { TileLayer, useMap } from 'react-leaflet';

import { Button } from '@/components/ui/button';

import { MapOverlay } from './map-overlay';

const MAX_TILE_ZOOM = 19;

/** The page's Content-Security-Policy allows only the tile host that was set when it loaded. */
function useIsImageBlocked(): boolean {
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    function handleViolation(event: SecurityPolicyViolationEvent): void {
      if (event.effectiveDirective === 'img-src') {
        setIsBlocked(true);
      }
    }
    document.addEventListener('securitypolicyviolation', handleViolation);
    return () => document.removeEventListener('securitypolicyviolation', handleViolation);
  }, []);
  return isBlocked;
}

export function CompanyTileLayer({ tileUrl }: { tileUrl: string }): ReactNode {
  const map = useMap();
  if (useIsImageBlocked()) {
    return (
      <MapOverlay className="right-16 bottom-4">
        <Button variant="secondary" size="sm" onClick={() => window.location.reload()}>
          <RotateCw />
          Reload to show the map background
        </Button>
      </MapOverlay>
    );
  }
  return (
    <TileLayer
      url={tileUrl}
      maxNativeZoom={MAX_TILE_ZOOM}
      maxZoom={map.getMaxZoom()}
      referrerPolicy="strict-origin"
      className="map-imagery"
    />
  );
}
