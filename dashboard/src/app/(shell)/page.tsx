'use client';

import type { ReactNode } from 'react';

import { SearchFilter } from '@/components/filters/search-filter';
import { SiteFilter } from '@/components/filters/site-filter';
import { Page } from '@/components/layout/page';
import { LiveBadge } from '@/components/live/live-badge';
import { LiveView } from '@/components/live/live-view';

export default function LiveMapPage(): ReactNode {
  const filters = (
    <>
      <SearchFilter label="Find a guard" className="max-lg:w-40 max-md:flex-1" />
      <SiteFilter className="max-lg:max-w-40" />
    </>
  );
  return (
    <Page
      title="Live map"
      badge={<LiveBadge />}
      actions={filters}
      isFullBleed
      className="max-md:flex-col"
    >
      <LiveView />
    </Page>
  );
}
