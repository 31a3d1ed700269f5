// Reads KML, KMZ and GeoJSON files as GeoJSON features. Links in a file are never followed.
import { kml } from '@tmcw/togeojson';
import { strFromU8, unzipSync } from 'fflate';
import type { Feature, GeoJSON, Geometry } from 'geojson';

import { extractCandidates, type ImportPreview } from './import-candidates';

const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
const MAX_UNZIPPED_SIZE_BYTES = 10 * MAX_FILE_SIZE_BYTES;
const MAX_CANDIDATE_COUNT = 5000;

type Features = Feature<Geometry | null>[];

/** Its message is shown to the admin. */
class ZoneFileError extends Error {}

function parseKml(text: string): Features {
  const xmlDocument = new DOMParser().parseFromString(text.trimStart(), 'text/xml');
  // togeojson returns no features for invalid XML instead of throwing.
  if (xmlDocument.querySelector('parsererror')) {
    throw new SyntaxError('text is not well-formed XML');
  }
  // It also returns the extent of an image or a network link as a polygon, marked by this key.
  return kml(xmlDocument).features.filter(feature => !feature.properties?.['@geometry-type']);
}

function parseKmz(content: Uint8Array): Features {
  let unzippedSizeBytes = 0;
  const entries = unzipSync(content, {
    filter: ({ name, originalSize }) => {
      const isKml = /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
      unzippedSizeBytes += isKml ? originalSize : 0;
      if (unzippedSizeBytes > MAX_UNZIPPED_SIZE_BYTES) {
        throw new ZoneFileError('This file unpacks to more than 50 MB. Split it and try again.');
      }
      return isKml;
    },
  });
  return Object.values(entries).flatMap(entry => parseKml(strFromU8(entry)));
}

function parseGeoJson(text: string): Features {
  const root: GeoJSON = JSON.parse(text);
  if (root.type === 'FeatureCollection') {
    return root.features;
  }
  return [root.type === 'Feature' ? root : { type: 'Feature', geometry: root, properties: {} }];
}

function parseFeatures(fileName: string, content: Uint8Array): Features {
  switch (fileName.split('.').at(-1)?.toLowerCase()) {
    case 'kml':
      return parseKml(strFromU8(content));
    case 'kmz':
      return parseKmz(content);
    case 'geojson':
    case 'json':
      return parseGeoJson(strFromU8(content));
    default:
      throw new ZoneFileError('Choose a file that ends in .kml, .kmz, .geojson or .json.');
  }
}

function parsePreview(fileName: string, content: Uint8Array): ImportPreview {
  try {
    return extractCandidates(parseFeatures(fileName, content));
  } catch (cause) {
    if (cause instanceof ZoneFileError) {
      throw cause;
    }
    const message = "This file is damaged or isn't KML, KMZ or GeoJSON. Export it again.";
    throw new ZoneFileError(message, { cause });
  }
}

/** Rejects with a ZoneFileError if `file` is too large, malformed or has no candidates. */
export async function readZoneFile(file: File): Promise<ImportPreview> {
  if (file.size > MAX_FILE_SIZE_BYTES) {
    throw new ZoneFileError('This file is larger than 5 MB. Split it and try again.');
  }
  const preview = parsePreview(file.name, new Uint8Array(await file.arrayBuffer()));
  if (preview.candidates.length === 0) {
    throw new ZoneFileError(
      'No zones in this file. It needs areas or points; lines and links to other files are left out.',
    );
  }
  if (preview.candidates.length > MAX_CANDIDATE_COUNT) {
    throw new ZoneFileError('This file has more than 5,000 areas and points. Split it.');
  }
  return preview;
}
