// Labelled controls bound to a react-hook-form field by `control` and `name`.

import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { type FieldLabelProps, FormField } from './form-field';
import { Input, Textarea } from './input';
import { Select, type SelectProps } from './select';
import { Switch } from './switch';

export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...props
}: BoundFieldProps<Values, Output> & Omit<ComponentProps<'input'>, 'name'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message} className={className}>
      {controlProps => <Input {...controlProps} {...field} value={field.value ?? ''} {...props} />}
    </FormField>
  );
}

export function TextareaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...props
}: BoundFieldProps<Values, Output> & Omit<ComponentProps<'textarea'>, 'name'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message} className={className}>
      {controlProps => (
        <Textarea {...controlProps} {...field} value={field.value ?? ''} {...props} />
      )}
    </FormField>
  );
}

/** The option of `emptyLabel` sets the field to the empty string. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...props
}: BoundFieldProps<Values, Output> &
  Pick<SelectProps<string>, 'options' | 'emptyLabel' | 'placeholder' | 'disabled'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message} className={className}>
      {controlProps => (
        <Select {...controlProps} {...field} onClear={() => field.onChange('')} {...props} />
      )}
    </FormField>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { disabled?: boolean }): ReactNode {
  const { field } = useController({ control, name });
  return <Switch checked={Boolean(field.value)} onCheckedChange={field.onChange} {...props} />;
}
