import { Command } from 'cmdk';
import { ChevronDown, Search } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Button } from './button';
import { CONTROL_CLASSES } from './input';

/** Looks like a Select, for a popover that holds a searchable list. */
export function ComboboxTrigger({
  className,
  children,
  ...props
}: ComponentProps<'button'>): ReactNode {
  return (
    <Button
      variant="secondary"
      role="combobox"
      className={mergeClassNames(CONTROL_CLASSES, 'font-normal hover:bg-surface', className)}
      {...props}
    >
      <span className="flex-1 truncate text-left">{children}</span>
      <ChevronDown />
    </Button>
  );
}

export function ComboboxInput(props: ComponentProps<typeof Command.Input>): ReactNode {
  return (
    <div className="flex items-center gap-2 border-b px-3">
      <Search className="size-4 text-muted" />
      <Command.Input className="h-10 flex-1 outline-none placeholder:text-muted" {...props} />
    </div>
  );
}
