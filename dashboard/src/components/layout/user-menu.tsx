import { ChevronsUpDown, KeyRound, LogOut } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner';

import { ChangePasswordForm } from '@/components/auth/change-password-form';
import { Avatar } from '@/components/ui/avatar';
import { Dialog } from '@/components/ui/dialog';
import { DropdownMenu, DropdownMenuItem } from '@/components/ui/dropdown-menu';
import { signOut } from '@/lib/access';
import { mergeClassNames } from '@/lib/class-names';
import { useCurrentUser } from '@/lib/session';

export function UserMenu({ isCollapsed }: { isCollapsed: boolean }): ReactNode {
  const user = useCurrentUser();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  function handlePasswordChanged(): void {
    setIsChangingPassword(false);
    toast.success('Password changed');
  }

  const trigger = (
    <button
      type="button"

      className={mergeClassNames(
        'flex w-full items-center gap-2.5 rounded-control text-left hover:bg-subtle',
        isCollapsed ? 'p-1' : 'p-2',
      )}
    >
      <Avatar name={user.name} />
      <span className="sr-only">Account of </span>
      <span className={isCollapsed ? 'sr-only' : 'min-w-0 flex-1'}>
        <span className="block truncate font-semibold">{user.name}</span>
        <span className="block text-xs text-muted">Admin</span>
      </span>
      {!isCollapsed && <ChevronsUpDown className="size-4 text-muted" />}
    </button>
  );

  return (
    <>
      <DropdownMenu trigger={trigger} align="start">
        <DropdownMenuItem icon={KeyRound} onSelect={() => setIsChangingPassword(true)}>
          Change password
        </DropdownMenuItem>
        <DropdownMenuItem icon={LogOut} onSelect={signOut}>
          Sign out
        </DropdownMenuItem>
      </DropdownMenu>
      {isChangingPassword && (
        <Dialog
          title="Change password"
          description="You will be signed out on your other devices."
          size="sm"
          onClose={() => setIsChangingPassword(false)}
        >
          <ChangePasswordForm
            currentPasswordLabel="Current password"
            onChanged={handlePasswordChanged}
          />
        </Dialog>
      )}
    </>
  );
}
