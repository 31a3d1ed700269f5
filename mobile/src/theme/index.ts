export { cameraColors, type ColorName, type ThemeColors, type Tone } from './colors';
export { markerColors, type ShapeColors } from './mapColors';
export { opacities, radii, shadows, sizes, spacing } from './metrics';
export { ThemeProvider } from './ThemeProvider';
export { maxFontScales, typography, type TextVariant } from './typography';
export { useIsLargeText } from './useIsLargeText';
export { createStyleHook, useTheme } from './useTheme';
