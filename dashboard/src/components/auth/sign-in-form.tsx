import { type LoginRequest, logInToDashboard } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { FormError } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/form-inputs';
import { openChangePassword, openReturnPath } from '@/lib/access';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { setServerErrors } from '@/lib/forms';
import { useUrlOption } from '@/lib/hooks/use-url-params';

import { AuthForm } from './auth-form';

const SIGN_OUT_REASONS = [{ value: 'account_inactive' }, { value: 'forbidden' }];

const signInSchema = yup.object({
  companyCode: yup.string().trim().required('Enter your company code.'),
  employeeId: yup.string().trim().required('Enter your employee ID.'),
  password: yup.string().required('Enter your password.'),
});

export function SignInForm(): ReactNode {
  const signOutReason = useUrlOption('reason', SIGN_OUT_REASONS);
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { companyCode: '', employeeId: '', password: '' },
  });

  async function signIn(body: LoginRequest): Promise<void> {
    try {
      const { data: user } = await logInToDashboard({ body });
      if (user.mustChangePassword) {
        openChangePassword();
      } else {
        openReturnPath();
      }
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return (
    <AuthForm form={form} submitLabel="Sign in" onSubmit={signIn}>
      {signOutReason && !form.formState.isSubmitted && (
        <FormError message={ERROR_MESSAGES[signOutReason]} />
      )}
      <TextField
        control={form.control}
        name="companyCode"
        label="Company code"
        autoComplete="organization"
        spellCheck={false}
      />
      <TextField
        control={form.control}
        name="employeeId"
        label="Employee ID"
        autoComplete="username"
        spellCheck={false}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
      />
    </AuthForm>
  );
}
