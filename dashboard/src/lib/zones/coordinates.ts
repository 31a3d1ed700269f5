// Coordinates as text: "latitude, longitude" in decimal degrees, one position a line.
import type { Position } from '@beatline/api-client';
import * as yup from 'yup';

const POSITION_PATTERN = /^\(?([+-]?\d+(?:\.\d+)?)°?[\s,;]+([+-]?\d+(?:\.\d+)?)°?\)?$/;
const POSITION_EXAMPLE = 'latitude, longitude, such as 53.6385, -0.1822';

export const MAX_VERTEX_COUNT = 1000;

export function isValidPosition({ lat, lng }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function parsePosition(text: string): Position | undefined {
  const match = POSITION_PATTERN.exec(text.trim().replaceAll('−', '-'));
  const position = match && { lat: Number(match[1]), lng: Number(match[2]) };
  return position && isValidPosition(position) ? position : undefined;
}

/** Return the positions of the lines that hold one. */
export function parsePositions(text: string): Position[] {
  return text.split('\n').flatMap(line => parsePosition(line) ?? []);
}

/** Keeps every digit, so that saving an unedited form does not change the geometry. */
export function serializePositions(positions: readonly Position[]): string {
  return positions.map(({ lat, lng }) => `${lat}, ${lng}`).join('\n');
}

export function findRingError(text: string): string | undefined {
  const invalidIndex = text.split('\n').findIndex(line => line.trim() && !parsePosition(line));
  if (invalidIndex >= 0) {
    return `Write line ${invalidIndex + 1} as ${POSITION_EXAMPLE}.`;
  }
  const vertexCount = parsePositions(text).length;
  if (vertexCount < 3) {
    return 'Draw the zone on the map, or type at least 3 corners.';
  }
  return vertexCount > MAX_VERTEX_COUNT ? 'Use 1,000 corners or fewer.' : undefined;
}

export const positionTextSchema = yup
  .string()
  .defined()
  .test('position', `Set it on the map, or type ${POSITION_EXAMPLE}.`, text =>
    Boolean(parsePosition(text)),
  );

export const ringTextSchema = yup
  .string()
  .defined()
  .test('ring', (text, { createError }) => {
    const message = findRingError(text);
    return message ? createError({ message }) : true;
  });
