import type { UserWithPasswordResponse } from '@beatline/api-client';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { Button } from '@/components/ui/button';
import { Dialog, DialogFooter } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { useCompany } from '@/lib/session';

interface TemporaryPasswordDialogProps {
  title: string;
  user: UserWithPasswordResponse;
  onClose: () => void;
}

export function TemporaryPasswordDialog({
  title,
  user,
  onClose,
}: TemporaryPasswordDialogProps): ReactNode {
  const credentials = [
    { label: 'Company code', value: useCompany().code },
    { label: 'Employee ID', value: user.employeeId },
    { label: 'Temporary password', value: user.temporaryPassword },
  ];

  async function copyCredentials(): Promise<void> {
    const lines = credentials.map(({ label, value }) => `${label}: ${value}`);
    try {
      await navigator.clipboard.writeText(lines.join('\n'));
      toast.success('Sign-in details copied');
    } catch {
      toast.error("Your browser didn't allow copying. Select the text and copy it yourself.");
    }
  }

  return (
    <Dialog
      size="sm"
      title={title}
      description={`Give these details to ${user.name}. They choose their own password when they sign in.`}
      onClose={onClose}
    >
      <div className="grid gap-4">
        <dl className="divide-y rounded-card border bg-background">
          {credentials.map(({ label, value }) => (
            <div key={label} className="flex items-center justify-between gap-4 px-4 py-3">
              <dt className="shrink-0 text-muted">{label}</dt>
              <dd className="font-mono text-base font-semibold wrap-anywhere select-all">
                {value}
              </dd>
            </div>
          ))}
        </dl>
        <Notice tone="warning">The password is shown only this once.</Notice>
        <DialogFooter>
          <Button variant="secondary" onClick={copyCredentials}>
            <Copy />
            Copy details
          </Button>
          <Button onClick={onClose}>Done</Button>
        </DialogFooter>
      </div>
    </Dialog>
  );
}
