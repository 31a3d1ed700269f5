import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';

import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useServices, useSession } from '../../hooks/useServices';
import { getApiError } from '../../services/api/errors';
import { passwordChangeSchema } from './schemas';

type PasswordChangeValues = InferType<typeof passwordChangeSchema>;

interface PasswordChangeForm {
  form: UseFormReturn<PasswordChangeValues>;
  /** True straight after a sign-in with a temporary password. */
  isCurrentPasswordKnown: boolean;
  submit: AsyncAction<[]>;
}

export function usePasswordChangeForm(onChanged: () => void): PasswordChangeForm {
  const { auth } = useServices();
  const session = useSession();
  const [temporaryPassword] = useState(auth.temporaryPassword);
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: temporaryPassword ?? '', newPassword: '', confirmation: '' },
  });

  async function savePassword({
    currentPassword,
    newPassword,
  }: PasswordChangeValues): Promise<void> {
    try {
      await auth.changePassword(session, { currentPassword, newPassword });
      onChanged();
    } catch (error) {
      if (getApiError(error)?.fields.currentPassword === undefined) {
        throw error;
      }
      form.setError(
        'currentPassword',
        { message: "That isn't your current password" },
        { shouldFocus: true },
      );
    }
  }

  const submit = useAsyncAction(() => form.handleSubmit(savePassword)());
  return { form, isCurrentPasswordKnown: temporaryPassword !== null, submit };
}
