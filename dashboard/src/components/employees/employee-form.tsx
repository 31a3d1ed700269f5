import type { Role, UserCreate, UserResponse } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as yup from 'yup';

import { FormFooter } from '@/components/ui/form-footer';
import { SelectField, TextField } from '@/components/ui/form-inputs';
import { buildTextSchema } from '@/lib/field-schemas';
import { setServerErrors } from '@/lib/forms';
import { useCurrentUser } from '@/lib/session';

import { ROLE_OPTIONS } from './employee-options';

const ROLE_HINTS: Record<Role, string> = {
  staff: 'Uses the phone app only.',
  admin: 'Has full access to this dashboard.',
};

const employeeSchema = yup.object({
  name: buildTextSchema(200).required('Enter a name.'),
  employeeId: buildTextSchema(64).required('Enter an employee ID.'),
  jobTitle: buildTextSchema(200),
  department: buildTextSchema(200),
  phoneWork: buildTextSchema(40),
  email: buildTextSchema(254).email('Enter an address like name@example.com.'),
  role: yup.string<Role>().required(),
});

type EmployeeValues = yup.InferType<typeof employeeSchema>;
export type EmployeeFields = Omit<UserCreate, 'id'>;

interface EmployeeFormProps {
  /** Omitted for a new employee. */
  user?: UserResponse;
  submitLabel: string;
  onSubmit: (fields: EmployeeFields) => Promise<void>;
  onCancel: () => void;
}

export function EmployeeForm({
  user,
  submitLabel,
  onSubmit,
  onCancel,
}: EmployeeFormProps): ReactNode {
  const isCurrentUser = useCurrentUser().id === user?.id;
  const form = useForm<EmployeeValues>({
    resolver: yupResolver(employeeSchema),
    defaultValues: {
      name: user?.name ?? '',
      employeeId: user?.employeeId ?? '',
      jobTitle: user?.jobTitle ?? '',
      department: user?.department ?? '',
      phoneWork: user?.phoneWork ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'staff',
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  async function submitValues(values: EmployeeValues): Promise<void> {
    try {
      await onSubmit({
        ...values,
        phoneWork: values.phoneWork || null,
        email: values.email || null,
      });
    } catch (error) {
      setServerErrors(form, error, { employee_id_taken: 'employeeId', last_admin: 'role' });
    }
  }

  return (
    <form
      noValidate
      autoComplete="off"
      className="grid gap-4"
      onSubmit={form.handleSubmit(submitValues)}
    >
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField control={control} name="name" label="Name" className="sm:col-span-2" />
        <TextField
          control={control}
          name="employeeId"
          label="Employee ID"
          hint="They sign in with this."
        />
        <SelectField
          control={control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          disabled={isCurrentUser}
          hint={isCurrentUser ? 'Another admin can change your role.' : ROLE_HINTS[role]}
        />
        <TextField control={control} name="jobTitle" label="Job title (optional)" />
        <TextField control={control} name="department" label="Department (optional)" />
        <TextField control={control} name="phoneWork" label="Work phone (optional)" type="tel" />
        <TextField
          control={control}
          name="email"
          label="Email (optional)"
          type="email"
          hint="Only admins are sent email."
        />
      </div>
      <FormFooter control={control} submitLabel={submitLabel} onCancel={onCancel} />
    </form>
  );
}
