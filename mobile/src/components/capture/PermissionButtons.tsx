import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { usePermission } from '../../hooks/useStores';
import { Button, ButtonRow } from '../common';

interface PermissionButtonsProps {
  name: 'location' | 'camera';
  /** Set when the screen has a primary action that works without the permission. */
  isSecondary?: boolean;
}

/** Replaces a screen's primary action while the permission `name` is missing. */
export function PermissionButtons({
  name,
  isSecondary = false,
}: PermissionButtonsProps): ReactElement {
  const { adapters, device } = useServices();
  const isRequestable = usePermission(name) === 'requestable';
  return (
    <ButtonRow>
      {isRequestable && (
        <Button
          label={`Allow ${name}`}
          variant={isSecondary ? 'secondary' : 'primary'}
          onPress={() => device.requestPermission(name)}
        />
      )}
      <Button
        label="Open settings"
        icon="settings"
        variant={isSecondary || isRequestable ? 'secondary' : 'primary'}
        onPress={() => adapters.permissions.openAppSettings()}
      />
    </ButtonRow>
  );
}
