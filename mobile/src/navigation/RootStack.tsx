import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AttendanceCaptureScreen } from '../screens/attendance/AttendanceCaptureScreen';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { PermissionsScreen } from '../screens/auth/PermissionsScreen';
import { CheckpointCheckInScreen } from '../screens/checkpoint/CheckpointCheckInScreen';
import { CheckpointListScreen } from '../screens/checkpoint/CheckpointListScreen';
import { AttendanceDetailScreen } from '../screens/history/AttendanceDetailScreen';
import { IncidentLocationScreen } from '../screens/incidents/IncidentLocationScreen';
import { IncidentPhotoScreen } from '../screens/incidents/IncidentPhotoScreen';
import { ReportIncidentScreen } from '../screens/incidents/ReportIncidentScreen';
import { IssueCommentScreen } from '../screens/issues/IssueCommentScreen';
import { IssueDetailScreen } from '../screens/issues/IssueDetailScreen';
import { ActivePatrolScreen } from '../screens/patrol/ActivePatrolScreen';
import { EndPatrolScreen } from '../screens/patrol/EndPatrolScreen';
import { EndPatrolSelfieScreen } from '../screens/patrol/EndPatrolSelfieScreen';
import { PatrolStartScreen } from '../screens/patrol/PatrolStartScreen';
import { PatrolStartSelfieScreen } from '../screens/patrol/PatrolStartSelfieScreen';
import { AccountRequestScreen } from '../screens/profile/AccountRequestScreen';
import { CollectedDataScreen } from '../screens/profile/CollectedDataScreen';
import { PatrolDetailScreen } from '../screens/replay/PatrolDetailScreen';
import { SosScreen } from '../screens/sos/SosScreen';
import { SyncQueueScreen } from '../screens/sync/SyncQueueScreen';
import { PhotoViewerScreen } from '../screens/viewers/PhotoViewerScreen';
import { PositionViewerScreen } from '../screens/viewers/PositionViewerScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

/** For screens with horizontal gestures, which iOS 26 would otherwise treat as going back. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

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
      <Stack.Screen name="ReportIncident" component={ReportIncidentScreen} />
      <Stack.Screen name="IncidentPhoto" component={IncidentPhotoScreen} />
      <Stack.Screen
        name="IncidentLocation"
        component={IncidentLocationScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="IssueComment" component={IssueCommentScreen} />
      <Stack.Screen name="AttendanceDetail" component={AttendanceDetailScreen} />
      <Stack.Screen
        name="PatrolDetail"
        component={PatrolDetailScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen
        name="PositionViewer"
        component={PositionViewerScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="CollectedData" component={CollectedDataScreen} />
      <Stack.Screen name="AccountRequest" component={AccountRequestScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="Sos" component={SosScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
    </Stack.Navigator>
  );
}
