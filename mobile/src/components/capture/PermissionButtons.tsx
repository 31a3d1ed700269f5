import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { usePermission } from '../../hooks/useStores';
import { Button, ButtonRow } from '../common';

/** Replaces a screen's primary action while the permission `name` is missing. */
export function PermissionButtons({ name }: { name: 'location' | 'camera' }): ReactElement {
  const { adapters, device } = useServices();
  const isRequestable = usePermission(name) === 'requestable';
  return (
    <ButtonRow>
      {isRequestable && (
        <Button label={`Allow ${name}`} onPress={() => device.requestPermission(name)} />
      )}
      <Button
        label="Open settings"
        icon="settings"
        variant={isRequestable ? 'secondary' : 'primary'}
        onPress={() => adapters.permissions.openAppSettings()}
      />
    </ButtonRow>
  );
}
