/** The user-facing message for each of the API's error codes, in alphabetical order. */
export const ERROR_MESSAGES: Partial<Record<string, string>> = {
  account_inactive: 'Account inactive – contact your admin',
  archived: "This has been archived or ended, so it can't be changed.",
  assignment_not_pending:
    'A selected round has started, ended or been cancelled. Go back and check.',
  cross_origin_request:
    'The server refused this address. Open the dashboard from its usual address.',
  employee_id_taken: 'Another employee already has this employee ID.',
  export_too_large: 'This is too much for one file. Narrow the filters and try again.',
  forbidden: 'The dashboard is for admins. Guards sign in on the phone app.',
  id_conflict: "This couldn't be saved. Reload the page and try again.",
  internal_error: 'The server had a problem. Try again in a moment.',
  invalid_credentials: 'The company code, employee ID or password is wrong.',
  last_admin: 'Your company needs at least one active admin. Make someone else an admin first.',
  not_found: "This record doesn't exist or has been removed.",
  password_change_required: 'Choose a new password to continue.',
  payload_too_large: 'This is too large to upload.',
  report_too_large: 'This report is too long. Choose fewer days, or one site or employee.',
  request_decided: 'Another admin has already answered this request.',
  service_unavailable: 'The server is busy or restarting. Try again in a moment.',
  shift_overlap:
    'These times overlap another shift of this employee. Change them, or first correct or exclude the other shift.',
  too_many_attempts: 'Too many wrong passwords. Try again in 15 minutes.',
  unauthenticated: 'You have been signed out. Sign in again.',
  user_active: 'Deactivate this employee before deleting their data.',
  user_deleted: "This employee's data has been deleted, so they can't be changed.",
  validation_error: "Some of the details aren't valid. Check them and try again.",
};
