import { PanelLeftClose, PanelLeftOpen } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useMediaQuery } from '@/lib/hooks/use-media-query';
import { usePreferences } from '@/lib/preferences';

import { Sidebar } from './sidebar';

export function CollapsibleSidebar(): ReactNode {
  const isNarrow = useMediaQuery('(width < 1200px)');
  const isCollapsed = usePreferences(state => state.isSidebarCollapsed) ?? isNarrow;
  const toggle = (
    <Button
      variant="ghost"
      className="w-full justify-start gap-2.5 px-3 text-xs font-normal text-muted [&_svg]:size-4.5"
      aria-label={isCollapsed ? 'Expand sidebar' : undefined}
      onClick={() => usePreferences.setState({ isSidebarCollapsed: !isCollapsed })}
    >
      {isCollapsed ? <PanelLeftOpen /> : <PanelLeftClose />}
      {!isCollapsed && 'Collapse sidebar'}
    </Button>
  );
  return (
    <div className="shrink-0 max-md:hidden">
      <Sidebar isCollapsed={isCollapsed} footer={toggle} />
    </div>
  );
}
