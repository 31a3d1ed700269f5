import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormError } from '@/components/ui/form-field';
import { setServerErrors } from '@/lib/forms';
import { useUnloadWarning } from '@/lib/hooks/use-unload-warning';

import { SidePanel } from './map-workspace';

interface EditorPanelProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The panel closes when the promise resolves, and shows the error when it rejects. */
  onSave: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function EditorPanel<Values extends FieldValues>({
  title,
  form,
  actions,
  onSave,
  onClose,
  children,
}: EditorPanelProps<Values>): ReactNode {
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useUnloadWarning(isDirty);

  const submitForm = form.handleSubmit(values =>
    onSave(values).then(onClose, (error: unknown) => setServerErrors(form, error)),
  );

  return (
    <SidePanel>
      <div className="flex h-14 shrink-0 items-center gap-2 border-b px-4">
        <h2 className="mr-auto truncate text-base font-semibold">{title}</h2>
        {actions}
      </div>
      <form
        noValidate
        aria-label={title}
        onSubmit={submitForm}
        className="flex min-h-0 flex-1 flex-col"
      >
        <div className="relative flex flex-1 flex-col gap-4 overflow-y-auto p-4">{children}</div>
        <div className="grid gap-3 border-t p-4">
          <FormError message={errors.root?.message} />
          <div className="grid grid-cols-2 gap-2">
            <Button
              variant="secondary"
              onClick={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
            >
              Cancel
            </Button>
            <Button type="submit" isLoading={isSubmitting}>
              Save
            </Button>
          </div>
        </div>
      </form>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          description="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={async () => onClose()}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SidePanel>
  );
}
