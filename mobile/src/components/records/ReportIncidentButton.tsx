import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../common';

export function ReportIncidentButton(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Button
      variant="secondary"
      icon="warning-amber"
      label="Report incident"
      onPress={() => navigation.navigate('ReportIncident')}
    />
  );
}
