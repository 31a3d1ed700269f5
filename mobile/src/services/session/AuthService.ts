import {
  changePassword,
  logIn,
  type LoginRequest,
  type PasswordChange,
  type Snapshot,
  type UserResponse,
} from '@beatline/api-client';

import {
  createAuthStore,
  type AuthState,
  type OnboardingStep,
  type SignOutReason,
} from '../../stores/authStore';
import type { DeviceState } from '../../stores/deviceStore';
import { createApiClient } from '../api/createApiClient';
import { UnexpectedResponseError, type ApiError } from '../api/errors';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { ServiceContext } from '../ServiceContext';
import type { Account } from './Account';
import { AccountRegistry } from './AccountRegistry';
import { UserSession } from './UserSession';

const SESSION_KEY = 'session';
const SIGN_IN_STATE_KEY = 'signInState';

interface StoredSession {
  user: UserResponse;
  onboardingStep: OnboardingStep;
}

type SignInState = Pick<AuthState, 'lastCompanyCode' | 'signOutReason'>;

/** Signs users in and out of a shared phone. */
export class AuthService {
  readonly store = createAuthStore();
  /** In memory only, so that the forced change does not ask for it a second time. */
  temporaryPassword: string | null = null;
  private readonly registry: AccountRegistry;

  constructor(private readonly context: ServiceContext) {
    this.registry = new AccountRegistry(context, (account, error) =>
      this.handleApiError(account, error),
    );
    context.device.store.subscribe((state, previousState) =>
      this.handleDeviceChange(state, previousState),
    );
  }

  get state(): AuthState {
    return this.store.getState();
  }

  /** Never rejects. A failure is published as `restoreError`. */
  async restoreSession(): Promise<void> {
    const { device, storage } = this.context;
    try {
      await ignoreFailure(device.checkPermissions());
      const signInState = await storage.readValue<SignInState>(SIGN_IN_STATE_KEY);
      const storedSession = await storage.readValue<StoredSession>(SESSION_KEY);
      const account = await this.registry.restoreAccounts(storedSession?.user.id);
      if (account && storedSession) {
        await this.startSession(account, storedSession);
      }
      this.store.setState({ ...signInState, isRestored: true, restoreError: null });
      this.syncAllAccounts();
    } catch (restoreError) {
      this.store.setState({ restoreError });
    }
  }

  async signIn(credentials: LoginRequest): Promise<void> {
    const client = createApiClient({ serverUrl: this.context.serverUrl });
    const { token, user } = (await logIn({ client, body: credentials })).data;
    if (!token) {
      throw new UnexpectedResponseError('the field token');
    }
    const storedSession: StoredSession = {
      user,
      onboardingStep: user.mustChangePassword ? 'changePassword' : 'permissions',
    };
    const account = await this.registry.addAccount(user.id, token);
    await this.context.storage.writeValue(SESSION_KEY, storedSession);
    await this.saveSignInState({ lastCompanyCode: credentials.companyCode, signOutReason: null });
    this.temporaryPassword = user.mustChangePassword ? credentials.password : null;
    await this.startSession(account, storedSession);
    this.syncAllAccounts();
  }

  async changePassword(session: UserSession, body: PasswordChange): Promise<void> {
    await changePassword({ client: session.client, body });
    this.temporaryPassword = null;
    if (this.state.onboardingStep === 'changePassword') {
      await this.setOnboardingStep('permissions');
      void session.refreshData();
      void session.sync.syncNow();
    }
  }

  completeOnboarding(): Promise<void> {
    return this.setOnboardingStep('complete');
  }

  /** Works offline. The user's unsent items are still uploaded, and the token is then revoked. */
  async signOut(signOutReason: SignOutReason | null = null): Promise<void> {
    const { session, lastCompanyCode } = this.state;
    if (session === null) {
      return;
    }
    session.stop();
    session.account.isSignedOut = true;
    this.temporaryPassword = null;
    this.store.setState({ session: null, signOutReason });
    await ignoreFailure(this.context.storage.removeValues([SESSION_KEY]));
    await ignoreFailure(session.clearCache());
    await this.saveSignInState({ lastCompanyCode, signOutReason });
    void session.sync.syncNow();
  }

  stop(): void {
    this.state.session?.stop();
    this.registry.accounts.forEach(account => account.sync.stop());
  }

  private async startSession(
    account: Account,
    { user, onboardingStep }: StoredSession,
  ): Promise<void> {
    const session = new UserSession(this.context, account, user);
    await session.start();
    this.store.setState({ session, onboardingStep });
    const unsubscribe = session.snapshot.store.subscribe(({ snapshot, error }) => {
      if (snapshot && error === null) {
        unsubscribe();
        this.handleFirstSnapshot(snapshot);
      }
    });
    // The server refuses every read until a temporary password has been replaced.
    if (this.temporaryPassword === null) {
      void session.refreshData();
    }
  }

  private handleFirstSnapshot({ user, snapshotAt }: Snapshot): void {
    // The password was changed, but the response was lost or the process ended before it.
    if (this.state.onboardingStep === 'changePassword' && !user.mustChangePassword) {
      this.temporaryPassword = null;
      void this.setOnboardingStep('permissions');
    }
    void ignoreFailure(this.registry.deleteExpiredData(Date.parse(snapshotAt)));
  }

  private async setOnboardingStep(onboardingStep: OnboardingStep): Promise<void> {
    const user = this.state.session?.user;
    if (user) {
      await ignoreFailure(this.context.storage.writeValue(SESSION_KEY, { user, onboardingStep }));
      this.store.setState({ onboardingStep });
    }
  }

  private saveSignInState(signInState: SignInState): Promise<void> {
    this.store.setState(signInState);
    return ignoreFailure(this.context.storage.writeValue(SIGN_IN_STATE_KEY, signInState));
  }

  private syncAllAccounts(): void {
    this.registry.accounts.forEach(account => account.sync.syncNow());
  }

  private handleApiError(account: Account, { status, code }: ApiError): void {
    if (account !== this.state.session?.account) {
      return;
    }
    if (code === 'account_inactive') {
      void this.signOut('inactive');
    } else if (status === 401) {
      void this.signOut('expired');
    }
  }

  private handleDeviceChange(state: DeviceState, previousState: DeviceState): void {
    const hasReconnected = state.isOnline && !previousState.isOnline;
    if (hasReconnected) {
      this.registry.accounts.forEach(account => account.sync.abortRequests());
    }
    if (hasReconnected || (state.isInForeground && !previousState.isInForeground)) {
      this.syncAllAccounts();
      void this.state.session?.refreshData();
    }
  }
}
