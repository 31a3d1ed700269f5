'use client';

import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { MapSkeleton } from '@/components/map/map-skeleton';

const LiveMap = dynamic(async () => (await import('@/components/live/live-map')).LiveMap, {
  ssr: false,
  loading: MapSkeleton,
});

export default function LiveMapPage(): ReactNode {
  return (
    <Page title="Live map" isFullBleed>
      <LiveMap />
    </Page>
  );
}
