import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { type Tone, TONE_CLASSES } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  className?: string;
}

export function IconTile({ icon: Icon, tone = 'neutral', className }: IconTileProps): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'grid size-8 shrink-0 place-items-center rounded-control',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <Icon className="size-1/2" />
    </span>
  );
}
