import { getErrorMessage, getFieldErrors } from '@/lib/errors';

/** The server rejects `userId` or `routeId` only when that record is inactive. */
export function getAssignmentErrorMessage(error: unknown): string {
  const fieldErrors = getFieldErrors(error);
  if (fieldErrors.userId) {
    return 'This employee is inactive. Choose someone else.';
  }
  return fieldErrors.routeId ? 'This route is inactive. Choose another.' : getErrorMessage(error);
}
