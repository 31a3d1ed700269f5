import type { CompanyResponse, UserResponse } from '@beatline/api-client';
import { createContext, use } from 'react';

interface Session {
  user: UserResponse;
  company: CompanyResponse;
}

export const SessionContext = createContext<Session | null>(null);

function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionProvider ancestor');
  }
  return session;
}

export function useCurrentUser(): UserResponse {
  return useSession().user;
}

export function useCompany(): CompanyResponse {
  return useSession().company;
}

export function useTimeZone(): string {
  return useCompany().timezone;
}
