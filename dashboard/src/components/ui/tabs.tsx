import { Tabs as RadixTabs } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

export const Tabs = RadixTabs.Root;
export const TabsContent = RadixTabs.Content;

export function TabsList({
  className,
  ...props
}: ComponentProps<typeof RadixTabs.List>): ReactNode {
  return (
    <RadixTabs.List
      className={mergeClassNames(
        'inline-flex h-9 shrink-0 rounded-control bg-subtle p-[3px]',
        className,
      )}
      {...props}
    />
  );
}

export function TabsTrigger({
  className,
  ...props
}: ComponentProps<typeof RadixTabs.Trigger>): ReactNode {
  return (
    <RadixTabs.Trigger
      className={mergeClassNames(
        'flex grow items-center justify-center gap-2 rounded-lg px-3.5 font-medium whitespace-nowrap text-muted hover:text-foreground aria-selected:bg-surface aria-selected:text-foreground aria-selected:shadow-card max-lg:px-2.5 dark:aria-selected:bg-slate-700',
        className,
      )}
      {...props}
    />
  );
}
