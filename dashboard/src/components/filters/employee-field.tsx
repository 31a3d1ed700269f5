import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FormField } from '@/components/ui/form-field';
import type { BoundFieldProps } from '@/components/ui/form-inputs';

import { EmployeePicker } from './employee-picker';
import type { EmployeeSearchProps } from './employee-search';

export function EmployeeField<Values extends FieldValues, Output>({
  control,
  name,
  userFilter,
  ...props
}: BoundFieldProps<Values, Output> & Pick<EmployeeSearchProps, 'userFilter'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField {...props} error={fieldState.error?.message}>
      {controlProps => <EmployeePicker {...controlProps} {...field} userFilter={userFilter} />}
    </FormField>
  );
}
