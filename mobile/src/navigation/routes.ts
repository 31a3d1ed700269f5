import type { ShiftSummary } from '@beatline/api-client';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Position } from '../device/location';

export interface LabelledPhoto {
  /** A media path, `/media/{id}`. */
  url: string;
  label: string;
}

export type AuthStackParams = {
  SignIn: undefined;
  ForcedPasswordChange: undefined;
  InitialPermissions: undefined;
};

export type MainTabParams = {
  Home: undefined;
  Issues: { scope: 'assigned' | 'reported' } | undefined;
  History: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  AttendanceCapture: { expiredShift: ShiftSummary } | undefined;
  PatrolStart: undefined;
  /** A null `assignmentId` starts a patrol without a route. */
  PatrolStartSelfie: { assignmentId: string | null };
  ActivePatrol: undefined;
  CheckpointList: undefined;
  CheckpointCheckIn: { checkpointId?: string };
  EndPatrol: undefined;
  EndPatrolSelfie: { reason: string | null };
  ReportIncident: undefined;
  IncidentPhoto: undefined;
  IncidentLocation: undefined;
  IssueDetail: { issueId: string };
  IssueComment: { issue: { id: string; title: string }; isResolution: boolean };
  AttendanceDetail: { attendanceId: string };
  PatrolDetail: { patrolId: string };
  PhotoViewer: { photos: LabelledPhoto[]; initialIndex: number };
  PositionViewer: { position: Position; subject: 'incident' | 'user' };
  CollectedData: undefined;
  AccountRequest: undefined;
  SyncQueue: undefined;
  Sos: undefined;
  ChangePassword: undefined;
  Permissions: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
