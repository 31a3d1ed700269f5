import type { Position } from '@beatline/mobile/src/device/location';

import demo from './demo.json' with { type: 'json' };

export { demo, type Position };

/** Pixel coordinates on site-plan.png. Values beyond its edges are valid. */
export interface PlanPoint {
  x: number;
  y: number;
}

export type DemoRoute = (typeof demo.routes)[number];

export function convertToPosition({ x, y }: PlanPoint): Position {
  const { bounds, widthPx, heightPx } = demo.sitePlan;
  return {
    lat: bounds.north + ((bounds.south - bounds.north) * y) / heightPx,
    lng: bounds.west + ((bounds.east - bounds.west) * x) / widthPx,
  };
}

export const POSITIONS = {
  gate: convertToPosition(demo.gate),
  fuelFarm: convertToPosition({ x: 1580, y: 370 }),
  /** North of the gate, measured from the fence. */
  outside300M: convertToPosition({ x: 440, y: -430 }),
};
