import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { EmptyState, Screen, ScreenHeader } from '../common';

/** Replaces a patrol's screen when the patrol ends elsewhere, or with its shift. */
export function NoPatrolScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title="Patrol" />
      <EmptyState
        icon="flag"
        title="This patrol is over"
        message="The checkpoints that you visited are saved."
        action={{ label: 'Go to Home', onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
