import { getCompanyOptions, getCurrentUserOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';

import { StandalonePage } from '@/components/layout/standalone-page';
import { ErrorState } from '@/components/ui/error-state';
import { isAccessError } from '@/lib/access';
import { SessionContext } from '@/lib/session';

/** Tabs share the cookie. A reload keeps two users' data out of one query cache. */
function useReloadOnUserChange(userId: string | undefined): void {
  const firstUserId = useRef(userId);
  useEffect(() => {
    firstUserId.current ??= userId;
    if (userId !== firstUserId.current) {
      window.location.reload();
    }
  }, [userId]);
}

/** Renders `children` once the signed-in admin and their company have loaded. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const userQuery = useQuery({ ...getCurrentUserOptions(), refetchOnWindowFocus: 'always' });
  const companyQuery = useQuery(getCompanyOptions());
  const user = userQuery.data;
  const company = companyQuery.data;
  const session = useMemo(() => user && company && { user, company }, [user, company]);
  useReloadOnUserChange(user?.id);

  if (session) {
    return <SessionContext value={session}>{children}</SessionContext>;
  }

  const error = userQuery.error ?? companyQuery.error;
  if (error && !isAccessError(error)) {
    return (
      <StandalonePage title="Can't open the dashboard">
        <ErrorState
          error={error}
          onRetry={() => void Promise.all([userQuery.refetch(), companyQuery.refetch()])}
        />
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title="Loading">
      <p role="status" className="mt-4 text-muted">
        Loading…
      </p>
    </StandalonePage>
  );
}
