import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { BoundField, type BoundFieldProps } from '@/components/ui/form-inputs';

import { EmployeePicker } from './employee-picker';
import type { EmployeeSearchProps } from './employee-search';

export function EmployeeField<Values extends FieldValues, Output>({
  userFilter,
  ...props
}: BoundFieldProps<Values, Output> & Pick<EmployeeSearchProps, 'userFilter'>): ReactNode {
  return (
    <BoundField {...props}>
      {field => <EmployeePicker {...field} userFilter={userFilter} />}
    </BoundField>
  );
}
