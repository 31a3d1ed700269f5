import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePermission } from '../../hooks/useStores';
import type { Fix } from '../../services/rules/fixes';
import { createStyleHook, radii, spacing, type ColorName } from '../../theme';
import { AppText, Icon } from '../common';
import { SiteMap } from '../maps/SiteMap';
import { computeViewport } from '../maps/viewport';
import { AccuracyBadge } from './AccuracyBadge';

const MAP_MARGIN_M = 90;

export interface LocationStatus {
  title: string;
  message: string;
  color?: ColorName;
  /** The distance to the site while outside it. The map zooms out to include the site. */
  siteDistanceM?: number;
}

export const WAITING_FOR_GPS: LocationStatus = {
  title: 'Waiting for better GPS',
  message: 'Check that location is on, and move into the open.',
  color: 'warning',
};

const LOCATION_DENIED: LocationStatus = {
  title: 'Location access is off',
  message: 'Allow precise location to check in and patrol.',
  color: 'danger',
};

interface LocationSummaryProps {
  fix: Fix | null;
  /** Shown while location access is granted. */
  status: LocationStatus;
}

export function LocationSummary({ fix, status }: LocationSummaryProps): ReactElement {
  const styles = useStyles();
  const isPermitted = usePermission('location') === 'granted';
  const marginM = MAP_MARGIN_M + 1.5 * (status.siteDistanceM ?? 0);
  const viewport = useMemo(() => fix && computeViewport([fix], marginM), [fix, marginM]);
  const { title, message, color } = isPermitted ? status : LOCATION_DENIED;
  return (
    <View style={styles.row}>
      <View style={styles.map}>
        {viewport && isPermitted ? (
          <SiteMap
            label="Map of your position"
            viewport={viewport}
            userPosition={fix}
            isInteractive={false}
          />
        ) : (
          <Icon
            name={isPermitted ? 'location-searching' : 'location-off'}
            size={32}
            color="muted"
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color={color} accessibilityLiveRegion="polite">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
        {isPermitted && <AccuracyBadge fix={fix} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  map: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tints.neutral,
  },
  text: { flex: 1, gap: spacing.xs },
}));
