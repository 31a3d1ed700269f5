import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { PermissionsScreen } from '../screens/auth/PermissionsScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthStackParams } from './routes';

const Stack = createNativeStackNavigator<AuthStackParams>();

/** Holds only the screen of `step`, so the back button cannot skip or undo a step. */
export function AuthStack({
  step,
}: {
  step: 'signIn' | 'changePassword' | 'permissions';
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {step === 'signIn' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {step === 'changePassword' && (
        <Stack.Screen name="ForcedPasswordChange">
          {() => <ChangePasswordScreen isForced />}
        </Stack.Screen>
      )}
      {step === 'permissions' && (
        <Stack.Screen name="InitialPermissions">
          {() => <PermissionsScreen isOnboarding />}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
