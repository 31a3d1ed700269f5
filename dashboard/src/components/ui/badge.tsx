import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { type Tone, TONE_CLASSES } from './tones';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps extends ComponentProps<'span'> {
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  tone = 'neutral',
  icon: Icon,
  className,
  children,
  ...props
}: BadgeProps): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'inline-flex h-6 shrink-0 items-center gap-1 rounded-full px-2.5 text-xs font-semibold whitespace-nowrap',
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    >
      {Icon && <Icon className="size-3.5" />}
      {children}
    </span>
  );
}

interface CountBadgeProps {
  count: number;
  tone?: Tone;
  /** Positions the badge on the corner of its relatively positioned parent. */
  isOverlay?: boolean;
}

export function CountBadge({ count, tone, isOverlay }: CountBadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <Badge
      tone={tone}
      className={mergeClassNames(
        'min-w-6 justify-center px-2',
        isOverlay && 'absolute -top-1.5 -right-1.5 h-4.5 min-w-4.5 px-1 text-[11px]',
      )}
    >
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}
