import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AuthStackParams = {
  SignIn: undefined;
  ForcedPasswordChange: undefined;
  InitialPermissions: undefined;
};

export type MainTabParams = {
  Home: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  AttendanceCapture: undefined;
  PatrolStart: undefined;
  /** A null `assignmentId` starts a patrol without a route. */
  PatrolStartSelfie: { assignmentId: string | null };
  ActivePatrol: undefined;
  CheckpointList: undefined;
  CheckpointCheckIn: { checkpointId?: string };
  EndPatrol: undefined;
  EndPatrolSelfie: { reason: string | null };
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
