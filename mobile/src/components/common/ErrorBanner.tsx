import type { ReactElement } from 'react';

import { describeError } from '../../formatting/errors';
import { Banner } from './Banner';

/** Shows why an action failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Banner tone="danger" icon="error-outline" message={describeError(error)} />
  ) : null;
}
