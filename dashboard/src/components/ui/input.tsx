import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

export const CONTROL_CLASSES =
  'h-9 w-full min-w-0 rounded-control border bg-surface px-3 placeholder:text-muted in-data-field:border-border-strong/60 hover:border-border-strong focus-visible:-outline-offset-1 disabled:opacity-55 aria-invalid:border-danger-text aria-invalid:outline-danger-text';

export function Input({ className, ...props }: ComponentProps<'input'>): ReactNode {
  return <input className={mergeClassNames(CONTROL_CLASSES, className)} {...props} />;
}

export function Textarea({ className, ...props }: ComponentProps<'textarea'>): ReactNode {
  return (
    <textarea
      rows={3}
      className={mergeClassNames(CONTROL_CLASSES, 'block h-auto py-2', className)}
      {...props}
    />
  );
}
