export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { control: 52, touchTarget: 48 };

export const opacities = { pressed: 0.7 };

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  raised: '0 6px 18px rgba(15, 23, 42, 0.14)',
  sheet: '0 -4px 18px rgba(15, 23, 42, 0.12)',
};
