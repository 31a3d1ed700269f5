import { createContext, use } from 'react';

import type { Services } from '../services/createServices';
import type { UserSession } from '../services/session/UserSession';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}

export function useSession(): UserSession {
  const session = use(SessionContext);
  if (session === null) {
    throw new Error('useSession must be called below SessionContext');
  }
  return session;
}
