export const TONE_CLASSES = {
  neutral: 'bg-subtle text-muted',
  info: 'bg-primary-tint text-primary-text',
  success: 'bg-success-tint text-success-text',
  warning: 'bg-warning-tint text-warning-text',
  danger: 'bg-danger-tint text-danger-text',
  critical: 'bg-danger text-white',
};

export type Tone = keyof typeof TONE_CLASSES;
