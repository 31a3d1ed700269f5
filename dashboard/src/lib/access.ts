// A session starts and ends with a full page load, which discards the query cache and all stores.

import { logOut } from '@beatline/api-client';
import { toast } from 'sonner';

import { getErrorCode, getErrorMessage } from './errors';
import { BASE_PATH, getSafeReturnPath } from './paths';

const SIGN_IN_PATH = `${BASE_PATH}/sign-in/`;
const CHANGE_PASSWORD_PATH = `${BASE_PATH}/change-password/`;
const NAVIGATION_TIMEOUT_MS = 10_000;

function getReturnPath(): string {
  const { pathname, search } = window.location;
  const isAuthPage = [SIGN_IN_PATH, CHANGE_PASSWORD_PATH].includes(pathname.replace(/\/?$/, '/'));
  return getSafeReturnPath(
    isAuthPage ? new URLSearchParams(search).get('next') : pathname + search,
  );
}

// Several requests fail at once when access ends, and each further navigation would abort the first.
let isOpeningAuthPage = false;

function replacePage(url: string): void {
  isOpeningAuthPage = true;
  // An admin with unsaved input can decline to leave.
  setTimeout(() => (isOpeningAuthPage = false), NAVIGATION_TIMEOUT_MS);
  window.location.replace(url);
}

/** Whether the admin is signing out or being redirected, so that access errors are expected. */
export function isSessionEnding(): boolean {
  return isOpeningAuthPage;
}

function openAuthPage(path: string, params: Record<string, string> = {}): void {
  if (!isOpeningAuthPage) {
    replacePage(`${path}?${new URLSearchParams({ next: getReturnPath(), ...params })}`);
  }
}

export function openReturnPath(): void {
  window.location.replace(getReturnPath());
}

export function openChangePassword(): void {
  openAuthPage(CHANGE_PASSWORD_PATH);
}

export function isAccessError(error: unknown): boolean {
  return ['unauthenticated', 'account_inactive', 'forbidden', 'password_change_required'].includes(
    getErrorCode(error) ?? '',
  );
}

export function redirectOnAccessError(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'password_change_required') {
    openChangePassword();
  } else if (code && isAccessError(error)) {
    openAuthPage(SIGN_IN_PATH, code === 'unauthenticated' ? {} : { reason: code });
  }
}

/** Only the server can clear the HttpOnly cookie, so a failed request leaves the admin signed in. */
export async function signOut(): Promise<void> {
  // Requests fail from here on. Their redirect would send the next admin to this admin's page.
  isOpeningAuthPage = true;
  try {
    await logOut();
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') {
      isOpeningAuthPage = false;
      toast.error('You are still signed in', { description: getErrorMessage(error) });
      return;
    }
  }
  replacePage(SIGN_IN_PATH);
}
