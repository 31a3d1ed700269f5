import type { UserResponse } from '@beatline/api-client';
import { getUserOptions } from '@beatline/api-client/queries';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ChevronDown } from 'lucide-react';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { CONTROL_CLASSES } from '@/components/ui/input';
import { Button } from '@/components/ui/button';
import { Popover } from '@/components/ui/popover';
import { cn } from '@/lib/class-names';

import { EmployeeSearch, type EmployeeSearchProps } from './employee-search';

interface EmployeePickerProps
  extends
    Omit<ComponentProps<'button'>, 'value' | 'onChange'>,
    Pick<EmployeeSearchProps, 'emptyLabel' | 'userFilter'> {
  value: string | undefined;
  /** Receives the empty string for the option of `emptyLabel`. */
  onChange: (userId: string) => void;
}

export function EmployeePicker({
  value,
  onChange,
  emptyLabel,
  userFilter,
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
    <Button
      variant="secondary"
      role="combobox"
      className={cn(
        CONTROL_CLASSES,
        'font-normal hover:bg-surface',
        !value && !emptyLabel && 'text-muted',
        className,
      )}
      {...props}
    >
      <span className="flex-1 truncate text-left">
        {value ? selectedName : (emptyLabel ?? 'Choose an employee')}
      </span>
      <ChevronDown />
    </Button>
  );
  return (
    // `modal` lets the list scroll when the picker is inside a dialog.
    <Popover
      modal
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
