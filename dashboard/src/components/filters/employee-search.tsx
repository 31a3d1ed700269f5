import type { Role, UserResponse, UserStatus } from '@beatline/api-client';
import { listUsersOptions } from '@beatline/api-client/queries';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Command } from 'cmdk';
import { Check } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { ComboboxInput } from '@/components/ui/combobox';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { UserLabel } from '@/components/ui/user-label';
import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';

const MAX_RESULT_COUNT = 30;
const EMPTY_OPTION_VALUE = 'empty';

export interface EmployeeSearchProps {
  selectedUserId: string | undefined;
  /** Adds a first option, such as "All employees", that selects nobody. */
  emptyLabel?: string;
  userFilter?: { role?: Role; status?: UserStatus };
  onSelect: (user: UserResponse | null) => void;
}

/** Searches on the server, so the list is short however many employees there are. */
export function EmployeeSearch({
  selectedUserId,
  emptyLabel,
  userFilter,
  onSelect,
}: EmployeeSearchProps): ReactNode {
  const [text, setText] = useState('');
  const [highlightedValue, setHighlightedValue] = useState(selectedUserId);
  const search = useDebouncedValue(text.trim());
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    ...listUsersOptions({
      query: { ...userFilter, search: search || undefined, limit: MAX_RESULT_COUNT },
    }),
    placeholderData: keepPreviousData,
  });
  const users = data?.items ?? [];
  const hasEmptyOption = Boolean(emptyLabel) && !text;
  const optionValues = [
    ...(hasEmptyOption ? [EMPTY_OPTION_VALUE] : []),
    ...users.map(user => user.id),
  ];
  const areResultsStale = isPlaceholderData || search !== text.trim();

  return (
    <Command
      label="Search employees"
      shouldFilter={false}
      value={optionValues.find(value => value === highlightedValue) ?? optionValues.at(0) ?? ''}
      onValueChange={setHighlightedValue}
    >
      <ComboboxInput
        value={text}
        onValueChange={setText}
        onKeyDown={event => event.key === 'Enter' && areResultsStale && event.preventDefault()}
        maxLength={100}
        placeholder="Name or employee ID"
      />
      <Command.List label="Employees" className="max-h-72 overflow-y-auto p-1">
        {hasEmptyOption && (
          <Command.Item
            value={EMPTY_OPTION_VALUE}
            className="menu-item"
            onSelect={() => onSelect(null)}
          >
            {emptyLabel}
          </Command.Item>
        )}
        {users.map(user => (
          <Command.Item
            key={user.id}
            value={user.id}
            className="menu-item"
            onSelect={() => onSelect(user)}
          >
            <UserLabel
              name={user.name}
              detail={user.status === 'active' ? user.employeeId : `${user.employeeId} · Inactive`}
              className="flex-1"
            />
            {user.id === selectedUserId && <Check className="text-primary-text" />}
          </Command.Item>
        ))}
      </Command.List>
      {isPending && <ListSkeleton rowCount={3} />}
      {error && <ErrorState error={error} onRetry={refetch} className="py-4" />}
      {data?.items.length === 0 && (
        <p role="status" className="px-3 pt-3 pb-5 text-center text-muted">
          No employee matches.
        </p>
      )}
      {data?.nextCursor && (
        <p className="border-t px-3 py-2 text-xs text-muted">
          Showing the first {MAX_RESULT_COUNT}. Type to find others.
        </p>
      )}
    </Command>
  );
}
