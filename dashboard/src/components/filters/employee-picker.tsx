import type { UserResponse } from '@beatline/api-client';
import { getUserOptions } from '@beatline/api-client/queries';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { ComboboxTrigger } from '@/components/ui/combobox';
import { Popover } from '@/components/ui/popover';
import { mergeClassNames } from '@/lib/class-names';

import { EmployeeSearch, type EmployeeSearchProps } from './employee-search';

interface EmployeePickerProps
  extends
    Omit<ComponentProps<'button'>, 'value' | 'onChange'>,
    Pick<EmployeeSearchProps, 'emptyLabel' | 'userFilter'> {
  value: string | undefined;
  /** Receives the empty string for the option of `emptyLabel`. */
  onChange: (userId: string) => void;
  /** Lets the list scroll inside a dialog, but leaves a neighbouring popover open. */
  isModal?: boolean;
}

export function EmployeePicker({
  value,
  onChange,
  emptyLabel,
  userFilter,
  isModal = true,
  className,
  ...props
}: EmployeePickerProps): ReactNode {
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const userQuery = useQuery({
    ...getUserOptions({ path: { id: value ?? '' } }),
    enabled: Boolean(value),
  });
  const selectedName =
    userQuery.data?.name ?? (userQuery.isError ? 'Unknown employee' : 'Loading…');

  function selectUser(user: UserResponse | null): void {
    if (user) {
      queryClient.setQueryData(getUserOptions({ path: { id: user.id } }).queryKey, user);
    }
    onChange(user?.id ?? '');
    setIsOpen(false);
  }

  const trigger = (
    <ComboboxTrigger
      className={mergeClassNames(!value && !emptyLabel && 'text-muted', className)}
      {...props}
    >
      {value ? selectedName : (emptyLabel ?? 'Choose an employee')}
    </ComboboxTrigger>
  );
  return (
    <Popover
      modal={isModal}
      label="Choose an employee"
      trigger={trigger}
      open={isOpen}
      onOpenChange={setIsOpen}
      className="w-80 p-0"
    >
      <EmployeeSearch
        selectedUserId={value}
        emptyLabel={emptyLabel}
        userFilter={userFilter}
        onSelect={selectUser}
      />
    </Popover>
  );
}
