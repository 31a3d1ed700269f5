import type { ShiftSummary, ZoneResponse } from '@beatline/api-client';

import type { LocationStatus } from '../../components/capture/LocationSummary';
import { formatDistance } from '../../formatting/quantities';
import type { Fix } from '../../services/rules/fixes';
import { evaluateGeofence, type SiteMatch } from '../../services/rules/geofence';

function describeDistanceOutside(siteName: string, boundaryDistanceM: number): string {
  return `You're ${formatDistance(Math.max(1, boundaryDistanceM))} outside ${siteName}`;
}

export function describeCheckInLocation(match: SiteMatch | null): LocationStatus {
  if (match === null) {
    return {
      title: 'No site to check in at',
      message: 'Ask your admin to set up your site.',
      color: 'danger',
    };
  }
  if (!match.isInside) {
    return {
      title: describeDistanceOutside(match.site.name, match.boundaryDistanceM),
      message: 'Move inside the site to check in.',
      color: 'danger',
      siteDistanceM: match.boundaryDistanceM,
    };
  }
  return {
    title: `Inside ${match.site.name}`,
    message: match.isBorderline
      ? "You're near the edge, but you can check in."
      : 'You can check in here.',
  };
}

export function describeCheckOutLocation(
  shift: ShiftSummary,
  zones: ZoneResponse[],
  fix: Fix,
): LocationStatus {
  const site = zones.find(zone => zone.id === shift.siteId);
  const geofence = site && evaluateGeofence(site, fix);
  if (geofence && !geofence.isInside) {
    return {
      title: describeDistanceOutside(shift.siteName, geofence.boundaryDistanceM),
      message: 'You can check out. It will show as off site.',
      color: 'warning',
      siteDistanceM: geofence.boundaryDistanceM,
    };
  }
  return {
    title: geofence ? `Inside ${shift.siteName}` : shift.siteName,
    message: 'You can check out here.',
  };
}
