import type { SitePlanResponse } from '@beatline/api-client';
import { gridLayer, latLngBounds } from 'leaflet';
import { memo, type ReactNode, useEffect } from 'react';
import { ImageOverlay, Pane, useMap } from 'react-leaflet';

import { getSitePlanExtent } from '@/lib/map-geometry';
import { useCompany } from '@/lib/session';

import { CompanyTileLayer } from './company-tile-layer';
import { useToLatLng } from './projection';

// Between Leaflet's tile pane (200) and its vector pane (400).
const SITE_PLAN_PANE_STYLE = { zIndex: 300 };
/** Each tile is an element that a zoom creates and styles, so large tiles make it cheaper. */
const GRID_TILE_SIZE_PX = 1024;

const SitePlanOverlay = memo(function SitePlanOverlay({
  plan,
}: {
  plan: SitePlanResponse;
}): ReactNode {
  const bounds = latLngBounds(getSitePlanExtent(plan).map(useToLatLng()));
  return (
    <ImageOverlay
      url={plan.imageUrl}
      bounds={bounds}
      alt={`Site plan: ${plan.name}`}
      className="map-imagery"
    />
  );
});

/** From the bottom: a grid, the company's tiles if it has a tile URL, and the site plans. */
export function BackgroundLayers({ sitePlans }: { sitePlans: SitePlanResponse[] }): ReactNode {
  const map = useMap();
  const { tileUrl } = useCompany();

  useEffect(() => {
    const grid = gridLayer({ className: 'map-grid', zIndex: 0, tileSize: GRID_TILE_SIZE_PX });
    grid.addTo(map);
    return () => void grid.remove();
  }, [map]);

  return (
    <>
      {tileUrl && <CompanyTileLayer tileUrl={tileUrl} />}
      <Pane name="sitePlans" style={SITE_PLAN_PANE_STYLE}>
        {sitePlans.map(plan => (
          <SitePlanOverlay key={plan.id} plan={plan} />
        ))}
      </Pane>
    </>
  );
}
