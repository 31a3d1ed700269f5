import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';
import { getInitials } from '@/lib/format';

import { type Tone, TONE_CLASSES } from './tones';

interface AvatarProps {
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

/** An avatar beside the name and an optional second line. */
export function Person({
  name,
  detail,
  tone,
  className,
}: AvatarProps & { detail?: ReactNode }): ReactNode {
  return (
    <span className={mergeClassNames('flex min-w-0 items-center gap-3 text-left', className)}>
      <Avatar name={name} tone={tone} />
      <span className="min-w-0">
        <span className="block truncate font-medium" title={name}>
          {name}
        </span>
        {detail && <span className="block truncate text-xs text-muted">{detail}</span>}
      </span>
    </span>
  );
}
