import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : (
    <AppText variant="caption" color="danger" role="alert" accessibilityLiveRegion="polite">
      {message}
    </AppText>
  );
}
