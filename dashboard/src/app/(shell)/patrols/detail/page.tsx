'use client';

import { getPatrolOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Radar } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { MapPageSkeleton } from '@/components/map/map-page-skeleton';
import { PatrolDetail } from '@/components/patrols/patrol-detail';
import { PatrolStatusBadge } from '@/components/patrols/patrol-status-badge';
import { Button } from '@/components/ui/button';
import { RecordPlaceholder } from '@/components/ui/record-placeholder';
import { useUrlParam } from '@/lib/hooks/use-url-params';
import { getLiveStaffPath } from '@/lib/paths';

const PARENT = { label: 'Patrols', href: '/patrols/' };

export default function PatrolDetailPage(): ReactNode {
  const id = useUrlParam('id') ?? '';
  const {
    data: patrol,
    error,
    isLoading,
    refetch,
  } = useQuery({ ...getPatrolOptions({ path: { id } }), enabled: Boolean(id), staleTime: 0 });

  if (isLoading) {
    return (
      <Page title="Patrol" parent={PARENT} isFullBleed>
        <MapPageSkeleton />
      </Page>
    );
  }
  if (!patrol) {
    return (
      <Page title="Patrol" parent={PARENT}>
        <RecordPlaceholder
          recordLabel="Patrol"
          list={PARENT}
          hasId={Boolean(id)}
          error={error}
          onRetry={refetch}
        />
      </Page>
    );
  }

  const liveMapLink = (
    <Button asChild variant="secondary">
      <Link href={getLiveStaffPath(patrol.userId)}>
        <Radar />
        Follow live
      </Link>
    </Button>
  );
  return (
    <Page
      title={patrol.routeName ?? 'Patrol without a route'}
      parent={PARENT}
      badge={<PatrolStatusBadge patrol={patrol} />}
      actions={patrol.status === 'active' && liveMapLink}
      isFullBleed
      className="max-md:flex-col"
    >
      <PatrolDetail key={patrol.id} patrol={patrol} onNewPosition={() => void refetch()} />
    </Page>
  );
}
