import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { AlertMenu } from '@/components/alerts/alert-menu';
import { Button } from '@/components/ui/button';
import { mergeClassNames } from '@/lib/class-names';
import { restoreUrlParams, useStoreUrlParams } from '@/lib/url-param-history';

import { ConnectionBanner } from './connection-banner';
import { DocumentTitle } from './document-title';
import { NavigationDrawer } from './navigation-drawer';

interface PageProps {
  title: string;
  /** Rendered beside the title. */
  badge?: ReactNode;
  actions?: ReactNode;
  /** The list that a detail page belongs to. */
  parent?: { label: string; href: string };
  /** Makes the body an unpadded flex row of fixed height, for a map beside a list. */
  isFullBleed?: boolean;
  className?: string;
  children: ReactNode;
}

export function Page({
  title,
  badge,
  actions,
  parent,
  isFullBleed,
  className,
  children,
}: PageProps): ReactNode {
  useStoreUrlParams();
  return (
    <>
      <DocumentTitle title={title} />
      <header className="flex min-h-16 shrink-0 items-center gap-x-3 gap-y-2 border-b bg-surface px-4 py-2.5 max-md:flex-wrap md:px-6">
        <div className="flex min-w-32 flex-1 items-center gap-3">
          <NavigationDrawer />
          {parent && (
            <Button asChild variant="secondary" size="icon">
              <Link href={restoreUrlParams(parent.href)} aria-label={`Back to ${parent.label}`}>
                <ArrowLeft />
              </Link>
            </Button>
          )}
          <h1 className="truncate text-lg font-semibold">{title}</h1>
          {badge}
        </div>
        {actions && (
          <div className="flex flex-wrap items-center gap-2 max-md:order-last max-md:w-full md:justify-end">
            {actions}
          </div>
        )}
        <AlertMenu />
      </header>
      <ConnectionBanner />
      <div
        className={mergeClassNames(
          'relative min-h-0 flex-1',
          isFullBleed ? 'flex' : 'space-y-4 overflow-y-auto p-4 md:px-6 md:pb-6',
          className,
        )}
      >
        {children}
      </div>
    </>
  );
}
