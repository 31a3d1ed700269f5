import type { VerificationMode } from '@beatline/api-client';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, ListRow, Screen, ScreenHeader } from '../../components/common';
import { DistanceBadge } from '../../components/patrol/DistanceBadge';
import { NoPatrolScreen } from '../../components/patrol/NoPatrolScreen';
import { formatTime } from '../../formatting/time';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useDuty } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import type { RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import { spacing } from '../../theme';
import { InstructionsBanner } from './InstructionsBanner';

const METHOD_LABELS: Record<VerificationMode, string> = {
  qrOrGps: 'QR code or GPS',
  qrAndGps: 'QR code and GPS',
  qrOnly: 'QR code only',
};

function describeCheckpoint({ visit, verificationMode, selfieRequired }: RouteCheckpoint): string {
  return visit
    ? `Visited at ${formatTime(visit.at)}`
    : `${METHOD_LABELS[verificationMode]}${selfieRequired ? ' · selfie' : ''}`;
}

export function CheckpointListScreen({
  navigation,
}: RootScreenProps<'CheckpointList'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { patrol } = useDuty();
  const checkpoints = useRouteCheckpoints();
  const fix = useCurrentFix();

  if (patrol === null) {
    return <NoPatrolScreen />;
  }
  return (
    <Screen>
      <ScreenHeader
        title="Checkpoints"
        trailing={
          <AppText
            color="muted"
            maxFontSizeMultiplier={1.3}
          >{`${patrol.validVisits.length} of ${patrol.checkpointIds.length} visited`}</AppText>
        }
      />
      <FlatList
        data={checkpoints}
        extraData={fix}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
        renderItem={({ item, index }) => (
          <ListRow
            index={index}
            rowCount={checkpoints.length}
            icon={item.visit ? 'check' : item.number}
            tone={item.visit ? 'success' : 'info'}
            title={item.name}
            subtitle={describeCheckpoint(item)}
            trailing={!item.visit && fix && <DistanceBadge checkpoint={item} fix={fix} />}
            onPress={
              item.visit
                ? undefined
                : () => navigation.navigate('CheckpointCheckIn', { checkpointId: item.id })
            }
          >
            {item.instructions ? <InstructionsBanner text={item.instructions} /> : null}
          </ListRow>
        )}
      />
    </Screen>
  );
}
