import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

export function Card({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return (
    <div
      className={mergeClassNames(
        'min-w-0 rounded-card border bg-surface p-4 shadow-card',
        className,
      )}
      {...props}
    />
  );
}

interface CardHeaderProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  className?: string;
}

export function CardHeader({ title, description, actions, className }: CardHeaderProps): ReactNode {
  return (
    <div
      className={mergeClassNames(
        'mb-3 flex flex-wrap items-center justify-between gap-x-4 gap-y-2',
        className,
      )}
    >
      <div className="min-w-0">
        <h2 className="text-base font-semibold wrap-anywhere">{title}</h2>
        {description && <p className="text-xs text-muted">{description}</p>}
      </div>
      {actions}
    </div>
  );
}
