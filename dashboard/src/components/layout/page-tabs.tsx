import type { ReactNode } from 'react';

import { CountBadge } from '@/components/ui/badge';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { useUrlOption } from '@/lib/hooks/use-url-params';

interface PageTab {
  value: string;
  label: string;
  /** The number of pending items, shown as a badge. */
  count?: number;
  filters?: ReactNode;
  content: ReactNode;
}

function selectTab(tab: string): void {
  // Replaces the whole query string, because each tab has filters of its own.
  window.history.replaceState(null, '', `?${new URLSearchParams({ tab })}`);
}

/** The sections of a page. The URL parameter `tab` selects one, and the first is the default. */
export function PageTabs({ tabs }: { tabs: PageTab[] }): ReactNode {
  const selectedValue = useUrlOption('tab', tabs) ?? tabs[0]?.value;
  return (
    <Tabs value={selectedValue} onValueChange={selectTab}>
      <div className="mb-4 flex flex-wrap items-center justify-between gap-2">
        <TabsList aria-label="Sections">
          {tabs.map(({ value, label, count = 0 }) => (
            <TabsTrigger key={value} value={value}>
              {label}
              <CountBadge count={count} tone="warning" />
            </TabsTrigger>
          ))}
        </TabsList>
        {tabs.find(tab => tab.value === selectedValue)?.filters}
      </div>
      {tabs.map(({ value, content }) => (
        <TabsContent key={value} value={value}>
          {content}
        </TabsContent>
      ))}
    </Tabs>
  );
}
