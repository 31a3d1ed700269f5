import type { ReactNode } from 'react';

import { EmployeePicker } from '@/components/filters/employee-picker';
import { FormField } from '@/components/ui/form-field';

interface AssigneeFieldProps {
  /** A user's id, or the empty string for nobody. */
  value: string;
  onChange: (userId: string) => void;
  error?: string;
  className?: string;
}

export function AssigneeField({ value, onChange, ...props }: AssigneeFieldProps): ReactNode {
  return (
    <FormField label="Assigned to" {...props}>
      {controlProps => (
        <EmployeePicker
          {...controlProps}
          emptyLabel="Nobody"
          userFilter={{ status: 'active' }}
          value={value}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}
