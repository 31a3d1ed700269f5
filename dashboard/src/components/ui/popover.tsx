import { Popover as RadixPopover } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

interface PopoverProps extends ComponentProps<typeof RadixPopover.Root> {
  trigger: ReactNode;
  /** The panel's accessible name. */
  label: string;
  align?: 'start' | 'center' | 'end';
  className?: string;
}

export function Popover({
  trigger,
  label,
  align = 'start',
  className,
  children,
  ...props
}: PopoverProps): ReactNode {
  return (
    <RadixPopover.Root {...props}>
      <RadixPopover.Trigger asChild>{trigger}</RadixPopover.Trigger>
      <RadixPopover.Portal>
        <RadixPopover.Content
          aria-label={label}
          align={align}
          sideOffset={4}
          collisionPadding={8}
          className={mergeClassNames(
            'floating-panel max-h-(--radix-popover-content-available-height) max-w-[calc(100vw-1rem)] overflow-y-auto p-4',
            className,
          )}
        >
          {children}
        </RadixPopover.Content>
      </RadixPopover.Portal>
    </RadixPopover.Root>
  );
}
