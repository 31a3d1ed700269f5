export const BASE_PATH = '/admin';

/** Return `candidate` if it is a dashboard path, so that `?next=` cannot lead to another site. */
export function getSafeReturnPath(candidate: string | null): string {
  return candidate?.startsWith(`${BASE_PATH}/`) ? candidate : `${BASE_PATH}/`;
}

export function getPatrolPath(patrolId: string): string {
  return `/patrols/detail/?id=${patrolId}`;
}

export function getIssuePath(incidentId: string): string {
  return `/issues/detail/?id=${incidentId}`;
}

export function getLiveStaffPath(userId: string): string {
  return `/?userId=${userId}`;
}
