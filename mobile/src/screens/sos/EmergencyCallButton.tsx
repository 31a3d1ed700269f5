import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText, Button } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSnapshot } from '../../hooks/useStores';

/** Drops spacing, and the trunk prefix in a number written as "+44 (0)20". */
function buildTelephoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+*,]/g, '')}`;
}

export function EmergencyCallButton(): ReactElement {
  const phoneNumber = useSnapshot()?.settings.emergencyPhone ?? '';
  const call = useAsyncAction(() => Linking.openURL(buildTelephoneUrl(phoneNumber)));
  return (
    <>
      {phoneNumber === '' && (
        <AppText variant="caption" color="muted" align="center">
          Your company hasn't set an emergency number.
        </AppText>
      )}
      {call.error !== null && (
        <AppText variant="caption" color="danger" align="center" role="alert">
          The call didn't start. Use another phone or your radio.
        </AppText>
      )}
      <Button
        variant="danger"
        icon="call"
        label={phoneNumber === '' ? 'Call for help' : `Call ${phoneNumber}`}
        onPress={call.run}
      />
    </>
  );
}
