import dynamic from 'next/dynamic';

import { MapSkeleton } from '@/components/map/map-skeleton';

export const LazyIssueMap = dynamic(async () => (await import('./issue-map')).IssueMap, {
  ssr: false,
  loading: MapSkeleton,
});
