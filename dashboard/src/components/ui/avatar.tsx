import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';
import { getInitials } from '@/lib/format';

import { type Tone, TONE_CLASSES } from './tones';

export interface AvatarProps {
  name: string;
  tone?: Tone;
  className?: string;
}

export function Avatar({ name, tone = 'info', className }: AvatarProps): ReactNode {
  return (
    <span
      aria-hidden
      className={mergeClassNames(
        'grid size-8.5 shrink-0 place-items-center rounded-full text-xs font-semibold',
        TONE_CLASSES[tone],
        className,
      )}
    >
      {getInitials(name)}
    </span>
  );
}
