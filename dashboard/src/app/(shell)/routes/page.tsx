'use client';

import { Plus } from 'lucide-react';
import dynamic from 'next/dynamic';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { MapPageSkeleton } from '@/components/map/map-page-skeleton';
import type { RouteSelection } from '@/components/routes/routes-workspace';
import { Button } from '@/components/ui/button';
import { useCheckpoints, useSites } from '@/lib/query/configuration';

const RoutesWorkspace = dynamic(
  async () => (await import('@/components/routes/routes-workspace')).RoutesWorkspace,
  { ssr: false, loading: MapPageSkeleton },
);

export default function RoutesPage(): ReactNode {
  const [selection, setSelection] = useState<RouteSelection>();
  const hasSites = useSites().length > 0;
  const hasCheckpoints = Boolean(useCheckpoints().data?.length);

  const addButton = (
    <Button disabled={!hasSites || !hasCheckpoints} onClick={() => setSelection({})}>
      <Plus />
      Add route
    </Button>
  );

  return (
    <Page title="Routes" actions={!selection && addButton} isFullBleed>
      <RoutesWorkspace selection={selection} onSelect={setSelection} />
    </Page>
  );
}
