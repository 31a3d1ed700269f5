// Converts GeoJSON features to the zones and checkpoints that an import offers.
import type { Position, ZoneKind } from '@beatline/api-client';
import type { Feature, Geometry, Position as Coordinates } from 'geojson';
import { v4 as generateUuid } from 'uuid';

import { formatNumber } from '@/lib/format';

import { isValidPosition, MAX_VERTEX_COUNT } from './coordinates';

const MAX_BASE_NAME_LENGTH = 190;

export interface ImportCandidate {
  id: string;
  name: string;
  kind: ZoneKind | 'checkpoint';
  /** A zone's outer ring, or a checkpoint's one position. */
  positions: Position[];
  hasHole: boolean;
  /** The user-facing reason that the candidate is invalid. */
  errorMessage?: string;
}

export interface ImportPreview {
  candidates: ImportCandidate[];
  skippedLineCount: number;
}

function splitGeometry(geometry: Geometry | null): Geometry[] {
  switch (geometry?.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(splitGeometry);
    case 'MultiPolygon':
      return geometry.coordinates.map(coordinates => ({ type: 'Polygon', coordinates }));
    case 'MultiLineString':
      return geometry.coordinates.map(coordinates => ({ type: 'LineString', coordinates }));
    case 'MultiPoint':
      return geometry.coordinates.map(coordinates => ({ type: 'Point', coordinates }));
    default:
      return geometry ? [geometry] : [];
  }
}

function isClosedRing(ring: Coordinates[]): boolean {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return ring.length > 3 && first[0] === last[0] && first[1] === last[1];
}

/** Return the outer ring first. A closed line counts as a ring, and a point as one of length 1. */
function getRings(geometry: Geometry): Coordinates[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return isClosedRing(geometry.coordinates) ? [geometry.coordinates] : [];
    case 'Polygon':
      return geometry.coordinates;
    default:
      return [];
  }
}

function findGeometryError(positions: Position[], isZone: boolean): string | undefined {
  if (!positions.every(isValidPosition)) {
    return "Its coordinates aren't latitude and longitude. Export the file as WGS 84.";
  }
  if (isZone && (positions.length < 3 || positions.length > MAX_VERTEX_COUNT)) {
    return `It has ${formatNumber(positions.length)} corners, and a zone needs 3 to 1,000.`;
  }
  return undefined;
}

function getFeatureName({ properties }: Feature<Geometry | null>): string {
  const entry = Object.entries(properties ?? {}).find(([key]) => /^(name|title)$/i.test(key));
  return String(entry?.[1] ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_BASE_NAME_LENGTH);
}

export function extractCandidates(features: Feature<Geometry | null>[]): ImportPreview {
  const preview: ImportPreview = { candidates: [], skippedLineCount: 0 };
  for (const feature of features) {
    const featureName = getFeatureName(feature);
    const parts = splitGeometry(feature.geometry);
    for (const [partIndex, part] of parts.entries()) {
      const [ring, ...holes] = getRings(part);
      if (!ring) {
        preview.skippedLineCount += 1;
        continue;
      }
      const isZone = part.type !== 'Point';
      const vertices = isClosedRing(ring) ? ring.slice(0, -1) : ring;
      const positions = vertices.map(([lng, lat]) => ({ lat: Number(lat), lng: Number(lng) }));
      const partName = parts.length > 1 ? `${featureName} ${partIndex + 1}` : featureName;
      const defaultName = `${isZone ? 'Zone' : 'Checkpoint'} ${preview.candidates.length + 1}`;
      preview.candidates.push({
        id: generateUuid(),
        name: featureName ? partName : defaultName,
        kind: isZone ? 'site' : 'checkpoint',
        positions,
        hasHole: holes.length > 0,
        errorMessage: findGeometryError(positions, isZone),
      });
    }
  }
  return preview;
}
