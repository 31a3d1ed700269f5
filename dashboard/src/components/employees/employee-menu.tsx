import type { UserResponse } from '@beatline/api-client';
import { CalendarDays, Ellipsis, KeyRound, Pencil, Trash2, UserCheck, UserX } from 'lucide-react';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import {
  DropdownMenu,
  DropdownMenuItem,
  DropdownMenuSeparator,
} from '@/components/ui/dropdown-menu';
import { useCurrentUser } from '@/lib/session';

import type { EmployeeAction } from './employee-action-dialog';

interface EmployeeMenuProps {
  user: UserResponse;
  onSelect: (action: EmployeeAction) => void;
}

function AccountMenuItems({ user, onSelect }: EmployeeMenuProps): ReactNode {
  return (
    <>
      <DropdownMenuSeparator />
      {user.status === 'active' ? (
        <>
          <DropdownMenuItem icon={KeyRound} onSelect={() => onSelect('resetPassword')}>
            Reset password
          </DropdownMenuItem>
          <DropdownMenuItem icon={UserX} isDestructive onSelect={() => onSelect('deactivate')}>
            Deactivate
          </DropdownMenuItem>
        </>
      ) : (
        <>
          <DropdownMenuItem icon={UserCheck} onSelect={() => onSelect('reactivate')}>
            Reactivate
          </DropdownMenuItem>
          <DropdownMenuItem icon={Trash2} isDestructive onSelect={() => onSelect('deleteData')}>
            Delete data
          </DropdownMenuItem>
        </>
      )}
    </>
  );
}

export function EmployeeMenu({ user, onSelect }: EmployeeMenuProps): ReactNode {
  const router = useRouter();
  const isCurrentUser = useCurrentUser().id === user.id;
  const trigger = (
    <Button variant="ghost" size="iconSm" aria-label={`Actions for ${user.name}`}>
      <Ellipsis />
    </Button>
  );
  return (
    <DropdownMenu trigger={trigger}>
      <DropdownMenuItem icon={Pencil} onSelect={() => onSelect('edit')}>
        Edit
      </DropdownMenuItem>
      <DropdownMenuItem
        icon={CalendarDays}
        onSelect={() => router.push(`/schedule/?userId=${user.id}`)}
      >
        View schedule
      </DropdownMenuItem>
      {/* On their own account, these actions would sign the admin out before showing the result. */}
      {!isCurrentUser && <AccountMenuItems user={user} onSelect={onSelect} />}
    </DropdownMenu>
  );
}
