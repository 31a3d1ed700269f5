import { getInitials } from '@/lib/format';
import type { StaffMember, StaffStatus } from '@/lib/live/staff';

import { STAFF_STYLES } from './staff-styles';

export const MARKER_RADIUS_PX = 14;
const DOT_RADIUS_PX = 5;
/** With more markers in view, initials would overlap, so plain dots are drawn. */
const MAX_LABELLED_MARKER_COUNT = 150;
/** The most urgent status is last, so that no other marker covers it. */
const DRAW_ORDER: StaffStatus[] = ['onPatrol', 'onDuty', 'noSignal', 'sos'];

interface Point {
  x: number;
  y: number;
}

export interface StaffMarker extends Point {
  member: StaffMember;
}

function getCssVariable(name: string): string {
  return getComputedStyle(document.documentElement).getPropertyValue(name);
}

function drawCircle(
  context: CanvasRenderingContext2D,
  { x, y }: Point,
  radiusPx: number,
  color: string,
): void {
  context.fillStyle = color;
  context.strokeStyle = 'white';
  context.beginPath();
  context.arc(x, y, radiusPx, 0, 2 * Math.PI);
  context.fill();
  context.stroke();
}

function drawLabelledMarkers(
  context: CanvasRenderingContext2D,
  markers: StaffMarker[],
  color: string,
): void {
  context.font = `600 10px ${getCssVariable('--font-sans')}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 2;
  for (const marker of markers) {
    drawCircle(context, marker, MARKER_RADIUS_PX, color);
    context.fillStyle = 'white';
    context.fillText(getInitials(marker.member.name), marker.x, marker.y + 1);
  }
}

function createDotSprite(color: string): HTMLCanvasElement {
  const sprite = document.createElement('canvas');
  const centerPx = DOT_RADIUS_PX + 1;
  sprite.width = Math.ceil(2 * centerPx * devicePixelRatio);
  sprite.height = sprite.width;
  const context = sprite.getContext('2d');
  if (context) {
    context.scale(devicePixelRatio, devicePixelRatio);
    drawCircle(context, { x: centerPx, y: centerPx }, DOT_RADIUS_PX, color);
  }
  return sprite;
}

/** Copying a sprite to whole device pixels takes half the time of rasterising each circle. */
function drawDots(context: CanvasRenderingContext2D, markers: StaffMarker[], color: string): void {
  const sprite = createDotSprite(color);
  const offsetPx = sprite.width / 2;
  context.save();
  context.resetTransform();
  for (const { x, y } of markers) {
    context.drawImage(
      sprite,
      Math.round(x * devicePixelRatio - offsetPx),
      Math.round(y * devicePixelRatio - offsetPx),
    );
  }
  context.restore();
}

/** `context` must be scaled to CSS pixels. */
export function drawStaffMarkers(context: CanvasRenderingContext2D, markers: StaffMarker[]): void {
  const drawMarkers = markers.length <= MAX_LABELLED_MARKER_COUNT ? drawLabelledMarkers : drawDots;
  for (const status of DRAW_ORDER) {
    drawMarkers(
      context,
      markers.filter(marker => marker.member.status === status),
      getCssVariable(`--color-${STAFF_STYLES[status].color}`),
    );
  }
}

/** Return the marker nearest to `point`, if one is within a marker's radius. */
export function findMarkerAt(markers: StaffMarker[], point: Point): StaffMarker | undefined {
  const getDistancePx = ({ x, y }: Point): number => Math.hypot(x - point.x, y - point.y);
  return markers
    .filter(marker => getDistancePx(marker) <= MARKER_RADIUS_PX)
    .sort((left, right) => getDistancePx(left) - getDistancePx(right))
    .at(0);
}
