import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useRootNavigation } from '../../navigation/routes';
import { findNextCheckpoint } from '../../services/duty/patrolCheckpoints';

/** The returned function asks for a reason first if checkpoints are left. */
export function useOpenEndPatrol(): () => void {
  const navigation = useRootNavigation();
  const hasUnvisitedCheckpoints = findNextCheckpoint(useRouteCheckpoints()) !== null;
  return () =>
    hasUnvisitedCheckpoints
      ? navigation.navigate('EndPatrol')
      : navigation.navigate('EndPatrolSelfie', { reason: null });
}
