import { changePassword, type PasswordChange } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { TextField } from '@/components/ui/form-inputs';
import { redirectOnAccessError } from '@/lib/access';
import { getFieldErrors } from '@/lib/errors';
import { setServerErrors } from '@/lib/forms';

import { AuthForm } from './auth-form';

const passwordSchema = yup.object({
  currentPassword: yup.string().required('Enter the password that you signed in with.'),
  newPassword: yup
    .string()
    .required('Enter a new password.')
    .min(8, 'Use at least 8 characters.')
    .max(128, 'Use at most 128 characters.')
    .test(
      'differs',
      'Choose a password that differs from the current one.',
      (value, { parent }) => !value || value !== parent.currentPassword,
    ),
  confirmation: yup
    .string()
    .defined()
    .oneOf([yup.ref('newPassword')], "The passwords don't match."),
});

interface ChangePasswordFormProps {
  currentPasswordLabel: string;
  onChanged: () => void;
}

export function ChangePasswordForm({
  currentPasswordLabel,
  onChanged,
}: ChangePasswordFormProps): ReactNode {
  const form = useForm({
    resolver: yupResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  async function savePassword({ currentPassword, newPassword }: PasswordChange): Promise<void> {
    try {
      await changePassword({ body: { currentPassword, newPassword } });
      onChanged();
    } catch (error) {
      redirectOnAccessError(error);
      if (getFieldErrors(error).currentPassword) {
        form.setError(
          'currentPassword',
          { message: 'This password is wrong.' },
          { shouldFocus: true },
        );
      } else {
        setServerErrors(form, error);
      }
    }
  }

  return (
    <AuthForm form={form} submitLabel="Save password" onSubmit={savePassword}>
      <TextField
        control={form.control}
        name="currentPassword"
        label={currentPasswordLabel}
        type="password"
        autoComplete="current-password"
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        type="password"
        autoComplete="new-password"
      />
      <TextField
        control={form.control}
        name="confirmation"
        label="Repeat new password"
        type="password"
        autoComplete="new-password"
      />
    </AuthForm>
  );
}
