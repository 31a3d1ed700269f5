import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/errors';

import { Button } from './button';
import { Dialog, DialogFooter } from './dialog';
import { FormError } from './form-field';

interface ConfirmDialogProps {
  title: string;
  /** The consequence of confirming. */
  description: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** Turn it off when `onConfirm` replaces this dialog with another. */
  closesOnSuccess?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  closesOnSuccess = true,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { mutate, error, isPending } = useMutation({ mutationFn: () => onConfirm() });
  return (
    <Dialog role="alertdialog" size="sm" title={title} description={description} onClose={onClose}>
      <div className="grid gap-4">
        {children}
        {error && <FormError message={getErrorMessage(error)} />}
        <DialogFooter>
          <Button variant="secondary" disabled={isPending} onClick={onClose}>
            {cancelLabel}
          </Button>
          <Button
            variant={variant}
            isLoading={isPending}
            onClick={() => mutate(undefined, { onSuccess: () => closesOnSuccess && onClose() })}
          >
            {confirmLabel}
          </Button>
        </DialogFooter>
      </div>
    </Dialog>
  );
}
