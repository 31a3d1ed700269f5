import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AttendanceCaptureScreen } from '../screens/attendance/AttendanceCaptureScreen';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { PermissionsScreen } from '../screens/auth/PermissionsScreen';
import { CheckpointCheckInScreen } from '../screens/checkpoint/CheckpointCheckInScreen';
import { CheckpointListScreen } from '../screens/checkpoint/CheckpointListScreen';
import { ActivePatrolScreen } from '../screens/patrol/ActivePatrolScreen';
import { EndPatrolScreen } from '../screens/patrol/EndPatrolScreen';
import { EndPatrolSelfieScreen } from '../screens/patrol/EndPatrolSelfieScreen';
import { PatrolStartScreen } from '../screens/patrol/PatrolStartScreen';
import { PatrolStartSelfieScreen } from '../screens/patrol/PatrolStartSelfieScreen';
import { SosScreen } from '../screens/sos/SosScreen';
import { SyncQueueScreen } from '../screens/sync/SyncQueueScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="AttendanceCapture" component={AttendanceCaptureScreen} />
      <Stack.Screen name="PatrolStart" component={PatrolStartScreen} />
      <Stack.Screen name="PatrolStartSelfie" component={PatrolStartSelfieScreen} />
      <Stack.Screen name="ActivePatrol" component={ActivePatrolScreen} />
      <Stack.Screen name="CheckpointList" component={CheckpointListScreen} />
      <Stack.Screen name="CheckpointCheckIn" component={CheckpointCheckInScreen} />
      <Stack.Screen name="EndPatrol" component={EndPatrolScreen} />
      <Stack.Screen name="EndPatrolSelfie" component={EndPatrolSelfieScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="Sos" component={SosScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
    </Stack.Navigator>
  );
}
