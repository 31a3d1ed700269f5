import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Banner, Button, ErrorBanner, FormTextField } from '../../components/common';
import { ACCOUNT_INACTIVE_MESSAGE } from '../../formatting/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStores';
import type { SignOutReason } from '../../stores/authStore';
import { signInSchema } from './schemas';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  inactive: ACCOUNT_INACTIVE_MESSAGE,
  expired: 'You were signed out. Sign in again to send anything that is still waiting.',
};

export function SignInForm(): ReactElement {
  const { auth } = useServices();
  const { signOutReason, lastCompanyCode } = useStore(auth.store);
  const isOnline = useIsOnline();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { companyCode: lastCompanyCode, employeeId: '', password: '' },
  });
  const submit = useAsyncAction(() => handleSubmit(credentials => auth.signIn(credentials))());

  return (
    <>
      {signOutReason && !submit.error && (
        <Banner tone="warning" icon="lock-outline" message={SIGN_OUT_MESSAGES[signOutReason]} />
      )}

      <FormTextField
        control={control}
        name="companyCode"
        label="Company code"
        icon="business"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('employeeId')}
      />
      <FormTextField
        control={control}
        name="employeeId"
        label="Employee ID"
        icon="badge"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        icon="lock-outline"
        isPassword
        returnKeyType="go"
        onSubmitEditing={submit.run}
      />
      {isOnline ? (
        <ErrorBanner error={submit.error} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="You're offline. Signing in needs a connection."
        />
      )}
      <Button label="Sign in" isLoading={submit.isRunning} onPress={submit.run} />
    </>
  );
}
