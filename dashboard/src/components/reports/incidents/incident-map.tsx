import type { IncidentReportRow } from '@beatline/api-client';
import { canvas, circleMarker, layerGroup } from 'leaflet';
import { useRouter } from 'next/navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useMap } from 'react-leaflet';

import { BaseMap } from '@/components/map/base-map';
import { useToLatLng } from '@/components/map/projection';
import { ZoneLayer } from '@/components/map/zone-layer';
import { SEVERITIES, SEVERITY_LABELS } from '@/lib/incidents';
import { getPosition, getZoneExtent } from '@/lib/map-geometry';
import { getIssuePath } from '@/lib/paths';
import { useSites } from '@/lib/query/configuration';

import { SEVERITY_MARKERS } from './severity-markers';

interface IncidentMapProps {
  incidents: IncidentReportRow[];
}

/** Leaflet reads a string as HTML, so the title goes in as an element's text. */
function createTooltipElement({ severity, title }: IncidentReportRow): HTMLElement {
  return Object.assign(document.createElement('span'), {
    className: 'block max-w-80 truncate',
    textContent: `${SEVERITY_LABELS[severity]}: ${title}`,
  });
}

/** Draws on a canvas, since a year can have thousands of incidents. */
function IncidentMarkers({ incidents }: IncidentMapProps): ReactNode {
  const map = useMap();
  const router = useRouter();
  const toLatLng = useToLatLng();
  const [renderer] = useState(() => canvas({ pane: 'markerPane', tolerance: 3 }));

  useEffect(() => {
    const markers = layerGroup();
    const incidentsBySeverity = incidents.toSorted(
      (left, right) => SEVERITIES.indexOf(right.severity) - SEVERITIES.indexOf(left.severity),
    );
    for (const incident of incidentsBySeverity) {
      const position = getPosition(incident);
      const { color, radiusPx } = SEVERITY_MARKERS[incident.severity];
      const style = {
        radius: radiusPx,
        fillColor: color,
        fillOpacity: 1,
        color: '#fff',
        weight: 1.5,
      };
      if (position) {
        circleMarker(toLatLng(position), { renderer, ...style })
          .bindTooltip(() => createTooltipElement(incident), { direction: 'top' })
          .on('click', () => router.push(getIssuePath(incident.id)))
          .addTo(markers);
      }
    }
    markers.addTo(map);
    return () => void markers.remove();
  }, [incidents, map, renderer, router, toLatLng]);

  return null;
}

export function IncidentMap({ incidents }: IncidentMapProps): ReactNode {
  const sites = useSites();
  const siteIds = new Set(incidents.map(incident => incident.siteId));
  const positions = [
    ...incidents.flatMap(incident => getPosition(incident) ?? []),
    ...sites.filter(site => siteIds.has(site.id)).flatMap(getZoneExtent),
  ];
  return (
    <BaseMap
      label="Map of the incidents"
      hasWheelZoom={false}
      fitPositions={positions}
      fitKey={`${incidents.at(0)?.id}:${incidents.length}`}
    >
      <ZoneLayer zones={sites} />
      <IncidentMarkers incidents={incidents} />
    </BaseMap>
  );
}
