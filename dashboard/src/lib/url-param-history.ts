import { usePathname, useSearchParams } from 'next/navigation';
import { useEffect } from 'react';

const queryStringsByPathname = new Map<string, string>();

/** Stores the current page's query string for `restoreUrlParams`. */
export function useStoreUrlParams(): void {
  const pathname = usePathname();
  const queryString = useSearchParams().toString();
  useEffect(() => void queryStringsByPathname.set(pathname, queryString), [pathname, queryString]);
}

/** Return `pathname` with the query string that it had when it was last open. */
export function restoreUrlParams(pathname: string): string {
  const queryString = queryStringsByPathname.get(pathname);
  return queryString ? `${pathname}?${queryString}` : pathname;
}
