import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { FocusedStatusBar } from '../../components/common';
import { SosBanner } from '../../components/sos/SosBanner';
import { ClockBanner } from '../../components/status/ClockBanner';
import { ExpiredShiftBanner } from '../../components/status/ExpiredShiftBanner';
import { SyncBanners } from '../../components/status/SyncBanners';
import { TrackingBanners } from '../../components/status/TrackingBanners';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useDuty, useSnapshot } from '../../hooks/useStores';
import { createStyleHook, spacing } from '../../theme';
import { DraftBanner } from './DraftBanner';
import { HomeHeader } from './HomeHeader';
import { IssuesSection } from './IssuesSection';
import { OffDutyCard } from './OffDutyCard';
import { PatrolCard } from './PatrolCard';
import { RoutesSection } from './RoutesSection';
import { ShiftCard } from './ShiftCard';
import { ShiftRow } from './ShiftRow';
import { SnapshotPlaceholder } from './SnapshotPlaceholder';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const isLoaded = useSnapshot() !== null;
  const { shift, patrol } = useDuty();

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <HomeHeader />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={styles.headerExtension} />
        {!isLoaded && <SnapshotPlaceholder />}
        {isLoaded && !shift && <OffDutyCard />}
        {shift && !patrol && <ShiftCard shift={shift} />}
        {patrol && <PatrolCard patrol={patrol} />}
        <SosBanner />
        <ExpiredShiftBanner />
        <TrackingBanners />
        <ClockBanner />
        <SyncBanners />
        {isLoaded && <DraftBanner />}
        {shift && patrol && <ShiftRow shift={shift} />}
        {isLoaded && <RoutesSection />}
        {isLoaded && <IssuesSection />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  headerExtension: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 48,
    backgroundColor: colors.header,
  },
}));
