// Leaflet reads `window` on import. Load a component that imports this file with
// `dynamic(..., { ssr: false })`.

import 'leaflet/dist/leaflet.css';
import './map.css';

import type { Position } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { MapContainer } from 'react-leaflet';

import { getCentralMeridian, getSitePlanExtent, getZoneExtent } from '@/lib/map-geometry';
import { useSitePlans, useSites, useZones } from '@/lib/query/configuration';

import { BackgroundLayers } from './background-layers';
import { MapScale } from './map-scale';
import { CentralMeridianContext } from './projection';
import { ViewControls, type ViewControlsProps } from './view-controls';

const MAX_ZOOM = 21;

interface BaseMapProps extends Partial<ViewControlsProps> {
  label: string;
  /** A site plan to leave out, because the caller draws it. */
  hiddenSitePlanId?: string;
  /** Turn it off in a page that scrolls. */
  hasWheelZoom?: boolean;
  /** react-leaflet layers. */
  children?: ReactNode;
}

/** The extent of the sites or, once it is known that there are none, of the site plans. */
function useCompanyExtent(): Position[] {
  const areZonesPending = useZones().isPending;
  const sites = useSites();
  const sitePlans = useSitePlans().data ?? [];
  return areZonesPending || sites.length > 0
    ? sites.flatMap(getZoneExtent)
    : sitePlans.flatMap(getSitePlanExtent);
}

/** Fills its parent. Without `fitPositions`, it shows the company's sites and site plans. */
export function BaseMap({
  label,
  fitPositions = [],
  fitKey = '',
  fitPadding,
  hiddenSitePlanId,
  hasWheelZoom = true,
  children,
}: BaseMapProps): ReactNode {
  const companyExtent = useCompanyExtent();
  const sitePlans = useSitePlans().data ?? [];
  const hasOwnExtent = fitPositions.length > 0;
  const extent = hasOwnExtent ? fitPositions : companyExtent;

  return (
    <section
      aria-label={label}
      className="base-map relative isolate size-full min-w-0 overflow-hidden"
    >
      <div className="absolute inset-0 isolate">
        <MapContainer
          center={[25, 0]}
          zoom={2}
          minZoom={1}
          maxZoom={MAX_ZOOM}
          zoomSnap={0.1}
          fadeAnimation={false}
          scrollWheelZoom={hasWheelZoom}
          zoomControl={false}
          attributionControl={false}
        >
          <CentralMeridianContext value={getCentralMeridian(extent)}>
            <ViewControls
              fitPositions={extent}
              fitKey={`${hasOwnExtent}:${fitKey}`}
              fitPadding={fitPadding}
            />
            <BackgroundLayers sitePlans={sitePlans.filter(plan => plan.id !== hiddenSitePlanId)} />
            <MapScale />
            {children}
          </CentralMeridianContext>
        </MapContainer>
      </div>
    </section>
  );
}
