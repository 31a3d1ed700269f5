import { getInitials } from '@/lib/format';
import { STAFF_STATUSES, type StaffMember } from '@/lib/live/staff';

import { STAFF_STYLES } from './staff-styles';

export const MARKER_RADIUS_PX = 14;
const DOT_RADIUS_PX = 5;
/** With more markers in view, initials would overlap, so plain dots are drawn. */
const MAX_LABELLED_MARKER_COUNT = 150;

interface Point {
  x: number;
  y: number;
}

export interface StaffMarker extends Point {
  member: StaffMember;
}

export function drawStaffMarkers(context: CanvasRenderingContext2D, markers: StaffMarker[]): void {
  const style = getComputedStyle(document.documentElement);
  const hasLabels = markers.length <= MAX_LABELLED_MARKER_COUNT;
  context.font = `600 10px ${style.getPropertyValue('--font-sans')}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = 'white';
  context.lineWidth = hasLabels ? 2 : 1;

  // `noSignal` is the last status, so no other marker covers one that has it.
  for (const status of STAFF_STATUSES) {
    const color = style.getPropertyValue(`--color-${STAFF_STYLES[status].color}`);
    for (const { x, y, member } of markers.filter(marker => marker.member.status === status)) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, hasLabels ? MARKER_RADIUS_PX : DOT_RADIUS_PX, 0, 2 * Math.PI);
      context.fill();
      context.stroke();
      if (hasLabels) {
        context.fillStyle = 'white';
        context.fillText(getInitials(member.name), x, y + 1);
      }
    }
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
