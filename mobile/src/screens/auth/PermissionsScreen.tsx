import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { PERMISSION_NAMES } from '../../services/device/DeviceService';
import { PermissionRow } from './PermissionRow';

export function PermissionsScreen({
  isOnboarding = false,
}: {
  isOnboarding?: boolean;
}): ReactElement {
  const { adapters, auth, device } = useServices();
  const isBatteryOptimized = useStore(device.store, state => state.isBatteryOptimized);
  const completeOnboarding = useAsyncAction(() =>
    device.requestAllPermissions().finally(() => auth.completeOnboarding()),
  );

  return (
    <Screen
      footer={
        isOnboarding && (
          <Button
            label="Continue"
            isLoading={completeOnboarding.isRunning}
            onPress={completeOnboarding.run}
          />
        )
      }
    >
      <ScreenHeader title="Permissions" variant={isOnboarding ? 'root' : 'back'} />
      <ScreenScrollView>
        <AppText color="muted">
          Beatline needs these to record your work. It tracks you only while you're on duty.
        </AppText>
        {isBatteryOptimized && (
          <ListRow
            icon="battery-alert"
            tone="warning"
            title="Battery optimisation"
            subtitle="Turn this off for Beatline, or Android may stop tracking to save power."
            trailing={
              <Button
                variant="link"
                label="Settings"
                accessibilityLabel="Settings: Battery optimisation"
                onPress={() => adapters.permissions.openBatteryOptimizationSettings()}
              />
            }
          />
        )}
        <View>
          {PERMISSION_NAMES.map((name, index) => (
            <PermissionRow
              key={name}
              name={name}
              index={index}
              rowCount={PERMISSION_NAMES.length}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
