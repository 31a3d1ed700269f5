import dynamic from 'next/dynamic';

import { MapSkeleton } from '@/components/map/map-skeleton';

export const LazyIssueMap = dynamic(() => import('./issue-map'), {
  ssr: false,
  loading: MapSkeleton,
});
