import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserSession } from '../services/session/UserSession';

/** The steps between sign-in and Home, in order. */
export type OnboardingStep = 'changePassword' | 'permissions' | 'complete';

export type SignOutReason = 'inactive' | 'expired';

export interface AuthState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  restoreError: unknown;
  session: UserSession | null;
  onboardingStep: OnboardingStep;
  /** Set when the server ended the last session. */
  signOutReason: SignOutReason | null;
  lastCompanyCode: string;
}

export function createAuthStore(): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({
    isRestored: false,
    restoreError: null,
    session: null,
    onboardingStep: 'complete',
    signOutReason: null,
    lastCompanyCode: '',
  }));
}
