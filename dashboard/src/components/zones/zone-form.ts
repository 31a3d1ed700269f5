import type { ZoneCreate, ZoneKind, ZoneResponse, ZoneShape } from '@beatline/api-client';
import * as yup from 'yup';

import { buildNumberSchema, nameSchema } from '@/lib/field-schemas';
import {
  parsePosition,
  parsePositions,
  positionTextSchema,
  ringTextSchema,
  serializePositions,
} from '@/lib/zones/coordinates';
import { getDefaultAlerts, ZONE_KINDS } from '@/lib/zones/options';

const DEFAULT_RADIUS_M = 100;
const MAX_RADIUS_M = 100_000;

export const zoneSchema = yup.object({
  name: nameSchema,
  kind: yup.string().oneOf(ZONE_KINDS).defined(),
  shape: yup.string<ZoneShape>().defined(),
  center: yup
    .string()
    .defined()
    .when('shape', { is: 'circle', then: () => positionTextSchema }),
  radiusM: buildNumberSchema(1, MAX_RADIUS_M).when('shape', {
    is: 'polygon',
    then: schema => schema.transform(() => DEFAULT_RADIUS_M),
  }),
  polygon: yup
    .string()
    .defined()
    .when('shape', { is: 'polygon', then: () => ringTextSchema }),
  alertOnEnter: yup.boolean().defined(),
  alertOnExit: yup.boolean().defined(),
});

export type ZoneValues = yup.InferType<typeof zoneSchema>;
export type ZoneFields = Omit<ZoneCreate, 'id'>;

export function buildNewZoneValues(kind: ZoneKind): ZoneValues {
  const geometry = { center: '', radiusM: DEFAULT_RADIUS_M, polygon: '' };
  return { name: '', kind, shape: 'polygon', ...geometry, ...getDefaultAlerts(kind) };
}

export function buildZoneValues(zone: ZoneResponse): ZoneValues {
  return {
    name: zone.name,
    kind: zone.kind,
    shape: zone.shape,
    center: serializePositions(zone.center ? [zone.center] : []),
    radiusM: zone.radiusM ?? DEFAULT_RADIUS_M,
    polygon: serializePositions(zone.polygon ?? []),
    alertOnEnter: zone.alertOnEnter,
    alertOnExit: zone.alertOnExit,
  };
}

export function buildZoneFields({ center, radiusM, polygon, ...fields }: ZoneValues): ZoneFields {
  return fields.shape === 'circle'
    ? { ...fields, center: parsePosition(center), radiusM }
    : { ...fields, polygon: parsePositions(polygon) };
}
