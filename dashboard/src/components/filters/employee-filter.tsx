import type { ReactNode } from 'react';

import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';

import { EmployeePicker } from './employee-picker';
import { FILTER_CLASSES } from './filter-bar';

interface EmployeeFilterProps {
  /** The name of the URL parameter. */
  param?: string;
  label?: string;
  emptyLabel?: string;
}

export function EmployeeFilter({
  param = 'userId',
  label = 'Employee',
  emptyLabel = 'All employees',
}: EmployeeFilterProps): ReactNode {
  return (
    <EmployeePicker
      aria-label={label}
      isModal={false}
      emptyLabel={emptyLabel}
      value={useUrlParam(param)}
      onChange={userId => setUrlParams({ [param]: userId })}
      className={FILTER_CLASSES}
    />
  );
}
