import { CircleAlert, Info, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { type Tone, TONE_CLASSES } from './tones';

interface NoticeProps extends ComponentProps<'div'> {
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({
  tone = 'info',
  icon,
  className,
  children,
  ...props
}: NoticeProps): ReactNode {
  const Icon = icon ?? (tone === 'danger' || tone === 'warning' ? CircleAlert : Info);
  return (
    <div
      className={mergeClassNames(
        'flex gap-2.5 rounded-control px-3 py-2.5',
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    >
      <Icon className="mt-0.5 size-4 shrink-0" />
      <div className="min-w-0 flex-1 wrap-anywhere">{children}</div>
    </div>
  );
}
