import type { VerificationMode, ZoneKind } from '@beatline/api-client';

export const ZONE_KINDS: ZoneKind[] = ['site', 'restricted', 'patrolArea'];

export const ZONE_KIND_TEXTS: Record<ZoneKind, { label: string; hint: string }> = {
  site: { label: 'Site', hint: 'Guards can check in anywhere inside a site.' },
  restricted: { label: 'Restricted zone', hint: 'An area that guards should stay out of.' },
  patrolArea: { label: 'Patrol area', hint: 'A part of a site, such as a yard or a quay.' },
};

export const ZONE_KIND_OPTIONS = ZONE_KINDS.map(value => ({ value, ...ZONE_KIND_TEXTS[value] }));

export const VERIFICATION_MODES: VerificationMode[] = ['qrOrGps', 'qrAndGps', 'qrOnly'];

export const VERIFICATION_TEXTS: Record<VerificationMode, { label: string; hint: string }> = {
  qrOrGps: { label: 'Scan or GPS', hint: 'Within the radius, the guard scans or presses Verify.' },
  qrAndGps: { label: 'Scan and GPS', hint: 'The guard must scan the code within the radius.' },
  qrOnly: { label: 'Scan only', hint: 'For basements. The position is not checked.' },
};

export const VERIFICATION_OPTIONS = VERIFICATION_MODES.map(value => ({
  value,
  ...VERIFICATION_TEXTS[value],
}));

export const CHECKPOINT_DEFAULTS = {
  radiusM: 25,
  selfieRequired: true,
  verificationMode: 'qrOrGps',
} as const;

export function getDefaultAlerts(kind: ZoneKind): { alertOnEnter: boolean; alertOnExit: boolean } {
  return { alertOnEnter: kind === 'restricted', alertOnExit: kind === 'site' };
}
