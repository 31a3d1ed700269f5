import { X } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { setUrlParams } from '@/lib/hooks/use-url-params';

/** Removes the URL parameters named in `params`. Hidden while none of them is set. */
export function ClearFiltersButton({ params }: { params: readonly string[] }): ReactNode {
  const searchParams = useSearchParams();
  if (!params.some(name => searchParams.has(name))) {
    return null;
  }
  return (
    <Button
      variant="ghost"
      className="px-2.5 text-primary-text"
      onClick={() => setUrlParams(Object.fromEntries(params.map(name => [name, undefined])))}
    >
      <X />
      Clear filters
    </Button>
  );
}
