import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  Button,
  IconTile,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/common';
import { SOS_STAGES } from '../../components/sos/sosStages';
import { useSession } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import type { SosStage } from '../../stores/sosStore';
import { spacing } from '../../theme';
import { EmergencyCallButton } from './EmergencyCallButton';
import { SosSteps } from './SosSteps';

export function SosScreen({ navigation }: RootScreenProps<'Sos'>): ReactElement {
  const session = useSession();
  const { sos } = useStore(session.sos.store);

  function dismissSos(): void {
    navigation.goBack();
    session.sos.dismissSos();
  }

  return (
    <Screen
      footer={
        <>
          {sos?.stage === 'rejected' && (
            <Button
              variant="secondary"
              label="Send again"
              onPress={() => session.outbox.retryItem(sos.incidentId)}
            />
          )}
          {sos?.stage === 'acknowledged' && (
            <Button variant="secondary" label="Done" onPress={dismissSos} />
          )}
          {/* Last, so that it stays in place when the stage changes. */}
          <EmergencyCallButton />
        </>
      }
    >
      <ScreenHeader title="Emergency" />
      {sos && (
        <ScreenScrollView>
          <StageSummary stage={sos.stage} />
          <SosSteps sos={sos} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function StageSummary({ stage }: { stage: SosStage }): ReactElement {
  const { tone, icon, title, message } = SOS_STAGES[stage];
  return (
    <View aria-live="assertive" style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <AppText variant="title" color={tone} align="center" role="heading">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
