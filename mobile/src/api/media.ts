import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MapImageOverlay } from '../device/map';
import { useSession } from '../hooks/useServices';
import { useSnapshot } from '../hooks/useStores';
import type { ImageCache } from '../services/photos/ImageCache';

function buildImageUriOptions(images: ImageCache, url: string): UseQueryOptions<string> {
  return {
    queryKey: ['imageUri', url],
    queryFn: () => images.getImageUri(url),
    // A file URI becomes invalid when its photo leaves the outbox or iOS updates the app.
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  };
}

export function useImageUri(url: string): UseQueryResult<string> {
  return useQuery(buildImageUriOptions(useSession().images, url));
}

/** Returns the site plans whose images are on the phone. */
export function useSitePlanOverlays(): MapImageOverlay[] {
  const { images } = useSession();
  const sitePlans = useSnapshot()?.sitePlans ?? [];
  return useQueries({
    queries: sitePlans.map(sitePlan => buildImageUriOptions(images, sitePlan.imageUrl)),
    combine: results =>
      sitePlans.flatMap(({ id, north, south, east, west }, index) => {
        const uri = results[index]?.data;
        return uri ? [{ id, uri, bounds: { north, south, east, west } }] : [];
      }),
  });
}
