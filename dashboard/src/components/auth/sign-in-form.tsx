import { type LoginRequest, logInToDashboard } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/form-inputs';
import { openChangePassword, openReturnPath } from '@/lib/access';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { setServerErrors } from '@/lib/forms';
import { useUrlOption } from '@/lib/hooks/use-url-params';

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
  const { errors, isSubmitted, isSubmitting, isSubmitSuccessful } = form.formState;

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
    <form method="post" noValidate className="grid gap-4" onSubmit={form.handleSubmit(signIn)}>
      <FormError
        message={
          signOutReason && !isSubmitted ? ERROR_MESSAGES[signOutReason] : errors.root?.message
        }
      />
      <TextField
        control={form.control}
        name="companyCode"
        label="Company code"
        autoComplete="organization"
        spellCheck={false}
        autoFocus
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
      <Button type="submit" className="mt-2 h-10" isLoading={isSubmitting || isSubmitSuccessful}>
        Sign in
      </Button>
      <p className="text-xs text-muted">Forgotten your password? Another admin can reset it.</p>
    </form>
  );
}
