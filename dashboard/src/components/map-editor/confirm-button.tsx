import type { LucideIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { type Resource, useInvalidateResources } from '@/lib/query/invalidation';

interface ConfirmButtonProps {
  icon: LucideIcon;
  label: string;
  dialogTitle: string;
  dialogDescription: string;
  successMessage: string;
  resource: Resource;
  sendRequest: () => Promise<unknown>;
  onDone?: () => void;
}

/** An icon button for an action that cannot be undone. */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const invalidate = useInvalidateResources();
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(): Promise<void> {
    await props.sendRequest();
    await invalidate(props.resource);
    toast.success(props.successMessage);
    props.onDone?.();
  }

  return (
    <>
      <IconButton icon={props.icon} label={props.label} onClick={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title={props.dialogTitle}
          description={props.dialogDescription}
          confirmLabel={props.label}
          onConfirm={runAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
