export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface ThemeColors {
  primary: string;
  emergency: string;
  /** Text and icons on `primary`, `emergency` and `header`. */
  onFill: string;
  onHeaderMuted: string;
  header: string;
  background: string;
  surface: string;
  border: string;
  controlBorder: string;
  text: string;
  muted: string;
  progress: string;
  backdrop: string;
  /** Text and icons of each tone. */
  neutral: string;
  info: string;
  success: string;
  warning: string;
  danger: string;
  /** The background of each tone. */
  tints: Record<Tone, string>;
}

export type ColorName = Exclude<keyof ThemeColors, 'tints'>;

export const lightColors: ThemeColors = {
  primary: '#2563EB',
  emergency: '#DC2626',
  onFill: '#FFFFFF',
  onHeaderMuted: '#BFDBFE',
  header: '#1E3A8A',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#CBD5E1',
  text: '#0F172A',
  muted: '#475569',
  progress: '#10B981',
  backdrop: 'rgba(2, 6, 23, 0.6)',
  neutral: '#475569',
  info: '#1D4ED8',
  success: '#047857',
  warning: '#9A3412',
  danger: '#B91C1C',
  tints: {
    neutral: '#EDF2F7',
    info: '#DBEAFE',
    success: '#D1FAE5',
    warning: '#FFEDD5',
    danger: '#FEE2E2',
  },
};

export const darkColors: ThemeColors = {
  ...lightColors,
  header: '#12224F',
  background: '#0B1120',
  surface: '#151E31',
  border: '#26334D',
  controlBorder: '#3B4A68',
  text: '#F1F5F9',
  muted: '#A3B1C6',
  neutral: '#A3B1C6',
  info: '#93C5FD',
  success: '#6EE7B7',
  warning: '#FDBA74',
  danger: '#FCA5A5',
  tints: {
    neutral: '#1E293B',
    info: '#172B57',
    success: '#0B3A30',
    warning: '#43250F',
    danger: '#4A1519',
  },
};

/** Drawn over the camera preview in both themes. */
export const cameraColors = {
  background: '#1E293B',
  scrim: 'rgba(2, 6, 23, 0.45)',
  guide: '#FFFFFF',
  flash: '#FFFFFF',
};
