export { cameraColors, mapColors, type ColorName, type ThemeColors, type Tone } from './colors';
export { opacities, radii, shadows, sizes, spacing } from './metrics';
export { ThemeProvider } from './ThemeProvider';
export { maxFontScales, typography, type TextVariant } from './typography';
export { createStyleHook, useTheme } from './useTheme';
