import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from './button';
import { DialogFooter } from './dialog';
import { FormError } from './form-field';

interface FormFooterProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'danger';
  secondaryAction?: ReactNode;
  onCancel: () => void;
}

/** The form-level error and the buttons of a form in a dialog. */
export function FormFooter<Values extends FieldValues, Output>({
  control,
  submitLabel,
  cancelLabel = 'Cancel',
  variant,
  secondaryAction,
  onCancel,
}: FormFooterProps<Values, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError message={errors.root?.message} />
      <DialogFooter>
        {secondaryAction}
        <Button variant="secondary" disabled={isSubmitting} onClick={onCancel}>
          {cancelLabel}
        </Button>
        <Button type="submit" variant={variant} isLoading={isSubmitting}>
          {submitLabel}
        </Button>
      </DialogFooter>
    </>
  );
}
