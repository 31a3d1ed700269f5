/** The same in both themes. */
export const markerColors = {
  primary: '#2563EB',
  halo: 'rgba(59, 130, 246, 0.24)',
  haloBorder: 'rgba(191, 219, 254, 0.7)',
  pending: '#64748B',
  visited: '#059669',
  missed: '#DC2626',
  surface: '#FFFFFF',
  text: '#334155',
};

export const lightShapeColors = {
  trail: '#2563EB',
  route: '#64748B',
  radiusFill: 'rgba(37, 99, 235, 0.16)',
  site: '#2563EB',
  restricted: '#DC2626',
  restrictedFill: 'rgba(220, 38, 38, 0.08)',
  patrolArea: '#0D9488',
  planScrim: 'rgba(0, 0, 0, 0)',
};

export type ShapeColors = typeof lightShapeColors;

/** `trail` and `route` have a contrast ratio above 3 on a white site plan under `planScrim`. */
export const darkShapeColors: ShapeColors = {
  trail: '#BAE6FD',
  route: '#F1F5F9',
  radiusFill: 'rgba(186, 230, 253, 0.2)',
  site: '#93C5FD',
  restricted: '#FCA5A5',
  restrictedFill: 'rgba(220, 38, 38, 0.18)',
  patrolArea: '#5EEAD4',
  planScrim: 'rgba(6, 16, 48, 0.55)',
};
