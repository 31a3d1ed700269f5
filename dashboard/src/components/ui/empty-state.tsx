import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { IconTile } from './icon-tile';
import type { Tone } from './tones';

interface EmptyStateProps extends ComponentProps<'div'> {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  description,
  action,
  className,
  ...props
}: EmptyStateProps): ReactNode {
  return (
    <div
      className={mergeClassNames(
        'flex flex-col items-center justify-center px-6 py-12 text-center',
        className,
      )}
      {...props}
    >
      <IconTile icon={icon} tone={tone} className="mb-3 size-11 rounded-card" />
      <p className="text-base font-semibold">{title}</p>
      {description && <p className="mt-1 max-w-sm text-balance text-muted">{description}</p>}
      {action && (
        <div className="mt-4 flex flex-wrap justify-center gap-2 empty:hidden">{action}</div>
      )}
    </div>
  );
}
