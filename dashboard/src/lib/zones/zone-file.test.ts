// @vitest-environment jsdom

import { strToU8, zipSync } from 'fflate';
import { File as NodeFile } from 'node:buffer';
import { expect, test, vi } from 'vitest';

import type { ImportCandidate } from './import-candidates';
import { readZoneFile } from './zone-file';

// jsdom supplies DOMParser, but its File has no arrayBuffer().
vi.stubGlobal('File', NodeFile);

const RING = [
  [11, 48],
  [11.01, 48],
  [11.01, 48.01],
  [11, 48],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const PLACEMARKS = `
  <Placemark><name>Depot</name><Polygon><outerBoundaryIs><LinearRing>
    <coordinates>${RING.join(' ')}</coordinates>
  </LinearRing></outerBoundaryIs></Polygon></Placemark>
  <Placemark><name>Gate</name><Point><coordinates>11,48,0</coordinates></Point></Placemark>`;

function buildKml(content: string): string {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

async function readCandidates(content: BlobPart, fileName: string): Promise<ImportCandidate[]> {
  return (await readZoneFile(new File([content], fileName))).candidates;
}

function readGeoJson(root: object): Promise<ImportCandidate[]> {
  return readCandidates(JSON.stringify(root), 'site.geojson');
}

test('a KML polygon is a zone and a point is a checkpoint', async () => {
  expect(await readCandidates(buildKml(PLACEMARKS), 'SITE.KML')).toMatchObject([
    { name: 'Depot', kind: 'site', positions: { length: 3 } },
    { name: 'Gate', kind: 'checkpoint', positions: [{ lat: 48, lng: 11 }] },
  ]);
});

test('a KMZ archive gives the candidates of its KML', async () => {
  const archive = zipSync({ 'doc.kml': strToU8(buildKml(PLACEMARKS)), 'icon.png': strToU8('x') });

  expect(await readCandidates(new Uint8Array(archive), 'site.kmz')).toHaveLength(2);
});

test('a byte order mark is ignored', async () => {
  expect(await readCandidates(`\uFEFF${JSON.stringify(POLYGON)}`, 'site.json')).toHaveLength(1);
});

test('a polygon without a name gets a default one', async () => {
  expect(await readGeoJson(POLYGON)).toMatchObject([{ name: 'Zone 1' }]);
});

test('each part of a multi-polygon is a zone that reports its own hole', async () => {
  const geometry = { type: 'MultiPolygon', coordinates: [[RING], [RING, RING]] };

  const candidates = await readGeoJson({ type: 'Feature', properties: { NAME: 'Yard' }, geometry });

  expect(candidates).toMatchObject([
    { name: 'Yard 1', hasHole: false },
    { name: 'Yard 2', hasHole: true },
  ]);
});

test('a closed line is a zone', async () => {
  const candidates = await readGeoJson({ type: 'LineString', coordinates: RING });

  expect(candidates).toMatchObject([{ kind: 'site' }]);
});

test('projected coordinates are reported', async () => {
  const [candidate] = await readGeoJson({ type: 'Point', coordinates: [519000, 417000] });

  expect(candidate.errorMessage).toContain('WGS 84');
});

test('a file with only a network link has no zones', async () => {
  const content = buildKml('<NetworkLink><Link><href>other.kml</href></Link></NetworkLink>');

  await expect(readCandidates(content, 'site.kml')).rejects.toThrow('No zones in this file');
});

test.each([
  ['site.kml', '<kml><Placemark>'],
  ['site.kmz', 'not an archive'],
  ['site.geojson', '{"type": "FeatureCollection"}'],
])('a malformed %s is reported as damaged', async (fileName, content) => {
  await expect(readCandidates(content, fileName)).rejects.toThrow('damaged');
});

test('a file of 5 MB is read', async () => {
  const content = JSON.stringify(POLYGON).padEnd(5 * 1024 * 1024);

  expect(await readCandidates(content, 'site.json')).toHaveLength(1);
});

test('a file above 5 MB is rejected', async () => {
  const content = JSON.stringify(POLYGON).padEnd(5 * 1024 * 1024 + 1);

  await expect(readCandidates(content, 'site.json')).rejects.toThrow('5 MB');
});
