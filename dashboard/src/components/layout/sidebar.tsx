import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';

import { NextStepLink } from '@/components/setup/next-step-link';
import { CountBadge } from '@/components/ui/badge';
import { Tooltip } from '@/components/ui/tooltip';
import { mergeClassNames } from '@/lib/class-names';
import { useCompany } from '@/lib/session';

import { Logo } from './logo';
import { NAVIGATION_GROUPS, type NavigationEntry } from './navigation';
import { useIsPrefetchEnabled } from './use-is-prefetch-enabled';
import { useNavigationCounts } from './use-navigation-counts';
import { UserMenu } from './user-menu';

interface SidebarProps {
  isCollapsed?: boolean;
  onNavigate?: () => void;
  /** Rendered above the user menu. */
  footer?: ReactNode;
}

interface SidebarLinkProps extends Omit<SidebarProps, 'footer'> {
  entry: NavigationEntry;
  count?: number;
}

function SidebarLink({ entry, count = 0, isCollapsed, onNavigate }: SidebarLinkProps): ReactNode {
  const pathname = usePathname();
  const isPrefetchEnabled = useIsPrefetchEnabled();
  const isCurrent =
    pathname === entry.childHref || pathname.split('/')[1] === entry.href.split('/')[1];
  const link = (
    <Link
      href={entry.href}
      prefetch={isPrefetchEnabled ? 'auto' : false}
      onClick={onNavigate}
      aria-current={isCurrent ? 'page' : undefined}
      className={mergeClassNames(
        'relative flex h-10 items-center gap-2.5 rounded-control px-3 font-medium transition-colors [@media(height<47rem)]:h-8',
        isCurrent
          ? 'bg-primary-tint/70 text-primary-text'
          : 'text-muted hover:bg-subtle hover:text-foreground',
      )}
    >
      <entry.icon className="size-4.5 shrink-0" />
      <span className={isCollapsed ? 'sr-only' : 'flex-1'}>{entry.label}</span>
      <CountBadge count={count} isOverlay={isCollapsed} />
    </Link>
  );
  return isCollapsed ? (
    <Tooltip content={entry.label} side="right">
      {link}
    </Tooltip>
  ) : (
    link
  );
}

export function Sidebar({ isCollapsed = false, onNavigate, footer }: SidebarProps): ReactNode {
  const company = useCompany();
  const counts = useNavigationCounts();
  return (
    <nav
      aria-label="Main"
      className={mergeClassNames(
        'flex h-full flex-col border-r bg-surface',
        isCollapsed ? 'w-[67px]' : 'w-58',
      )}
    >
      <div
        className={mergeClassNames(
          'flex h-17 shrink-0 items-center gap-2.5',
          isCollapsed ? 'px-4' : 'px-5',
        )}
      >
        <Logo size={34} />
        <div className={isCollapsed ? 'sr-only' : 'min-w-0'}>
          <p className="text-[17px] leading-6 font-semibold">Beatline</p>
          <p className="truncate text-xs text-muted">{company.name}</p>
        </div>
      </div>
      <div className="relative flex-1 space-y-3 overflow-y-auto px-3 pt-1">
        {NAVIGATION_GROUPS.map(group => (
          <div
            key={group.label}
            className={mergeClassNames(isCollapsed && 'not-first:border-t not-first:pt-3')}
          >
            <p className={isCollapsed ? 'sr-only' : 'px-3 py-1.5 text-xs text-muted'}>
              {group.label}
            </p>
            <ul className="space-y-0.5">
              {group.entries.map(entry => (
                <li key={entry.href}>
                  <SidebarLink
                    entry={entry}
                    count={counts[entry.href]}
                    isCollapsed={isCollapsed}
                    onNavigate={onNavigate}
                  />
                </li>
              ))}
            </ul>
          </div>
        ))}
      </div>
      <NextStepLink isCollapsed={isCollapsed} />
      <div className="space-y-1 p-3">
        {footer}
        <UserMenu isCollapsed={isCollapsed} />
      </div>
    </nav>
  );
}
