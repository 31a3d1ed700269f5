import { getInitials } from '@/lib/format';
import type { StaffMember, StaffStatus } from '@/lib/live/staff';

import { MARKER_RADIUS_PX, type Point, spreadMarkers } from './marker-layout';
import { STAFF_STYLES } from './staff-styles';
import { stampSprite } from './stamp-sprite';

const DOT_RADIUS_PX = 5;
const ORIGIN_RADIUS_PX = 3;
const SOS_HALO_RADIUS_PX = 24;
const SOS_HALO_OPACITY = 0.3;
/** With more markers in view there is no room for initials, so plain dots are drawn. */
const MAX_LABELLED_MARKER_COUNT = 150;
/** The most urgent status is last, so that no other dot covers it. */
const DOT_DRAW_ORDER: StaffStatus[] = ['onPatrol', 'onDuty', 'noSignal'];

export interface StaffMarker extends Point {
  member: StaffMember;
}

/** Reused between frames, because allocating megabytes for each causes garbage collection pauses. */
let dotImage: ImageData | undefined;

function getCssVariable(name: string): string {
  return getComputedStyle(document.documentElement).getPropertyValue(name);
}

function getStatusColor(status: StaffStatus): string {
  return getCssVariable(`--color-${STAFF_STYLES[status].color}`);
}

function fillCircle(
  context: CanvasRenderingContext2D,
  { x, y }: Point,
  radiusPx: number,
  color: string,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radiusPx, 0, 2 * Math.PI);
  context.fill();
}

/** Tells an SOS from the other statuses by shape as well as by colour. */
function drawSosHalo(context: CanvasRenderingContext2D, center: Point): void {
  const color = getCssVariable('--color-map-restricted');
  context.globalAlpha = SOS_HALO_OPACITY;
  fillCircle(context, center, SOS_HALO_RADIUS_PX, color);
  context.globalAlpha = 1;
  context.strokeStyle = color;
  context.stroke();
}

function drawLeaderLine(context: CanvasRenderingContext2D, origin: Point, end: Point): void {
  const color = getCssVariable('--color-muted');
  context.strokeStyle = color;
  context.beginPath();
  context.moveTo(origin.x, origin.y);
  context.lineTo(end.x, end.y);
  context.stroke();
  fillCircle(context, origin, ORIGIN_RADIUS_PX, color);
}

/** Returns `markers` where they were drawn. Of two that overlap, the later one is moved. */
function drawLabelledMarkers(
  context: CanvasRenderingContext2D,
  markers: StaffMarker[],
): StaffMarker[] {
  const drawnMarkers = spreadMarkers(markers);
  context.lineWidth = 2;
  for (const { x, y, origin, member } of drawnMarkers) {
    if (member.status === 'sos') {
      drawSosHalo(context, { x, y });
    }
    if (x !== origin.x || y !== origin.y) {
      drawLeaderLine(context, origin, { x, y });
    }
  }

  context.font = `600 10px ${getCssVariable('--font-sans')}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = 'white';
  for (const marker of drawnMarkers) {
    fillCircle(context, marker, MARKER_RADIUS_PX, getStatusColor(marker.member.status));
    context.stroke();
    context.fillStyle = 'white';
    context.fillText(getInitials(marker.member.name), marker.x, marker.y + 1);
  }
  return drawnMarkers;
}

function createDotSprite(color: string): ImageData | undefined {
  const centerPx = DOT_RADIUS_PX + 1;
  const sizePx = Math.ceil(2 * centerPx * devicePixelRatio);
  const canvas = Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    return undefined;
  }
  context.scale(devicePixelRatio, devicePixelRatio);
  fillCircle(context, { x: centerPx, y: centerPx }, DOT_RADIUS_PX, color);
  context.strokeStyle = 'white';
  context.stroke();
  return context.getImageData(0, 0, sizePx, sizePx);
}

/** Replaces the whole content of the canvas. */
function drawDots(context: CanvasRenderingContext2D, markers: StaffMarker[]): void {
  const { width, height } = context.canvas;
  if (width === 0 || height === 0) {
    return;
  }
  if (dotImage?.width !== width || dotImage.height !== height) {
    dotImage = context.createImageData(width, height);
  }
  dotImage.data.fill(0);
  const scale = devicePixelRatio;
  for (const status of DOT_DRAW_ORDER) {
    const centers = markers
      .filter(marker => marker.member.status === status)
      .map(({ x, y }) => ({ x: x * scale, y: y * scale }));
    const sprite = centers.length > 0 && createDotSprite(getStatusColor(status));
    if (sprite) {
      stampSprite(dotImage, sprite, centers);
    }
  }
  context.putImageData(dotImage, 0, 0);
}

/**
 * Draw `markers` on an empty canvas that is scaled to CSS pixels, and return them where they were
 * drawn. The selected user, then those with an SOS, are positioned first and always have initials.
 */
export function drawStaffMarkers(
  context: CanvasRenderingContext2D,
  markers: StaffMarker[],
  selectedUserId: string | undefined,
): StaffMarker[] {
  const isSelected = ({ member }: StaffMarker): boolean => member.userId === selectedUserId;
  const hasPriority = (marker: StaffMarker): boolean =>
    isSelected(marker) || marker.member.status === 'sos';
  const priorityMarkers = markers
    .filter(hasPriority)
    .sort((left, right) => Number(isSelected(right)) - Number(isSelected(left)));
  const otherMarkers = markers.filter(marker => !hasPriority(marker));

  if (markers.length <= MAX_LABELLED_MARKER_COUNT) {
    return drawLabelledMarkers(context, [...priorityMarkers, ...otherMarkers]);
  }
  drawDots(context, otherMarkers);
  return [...drawLabelledMarkers(context, priorityMarkers), ...otherMarkers];
}
