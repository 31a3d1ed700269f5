// Labelled controls bound to a react-hook-form field by `control` and `name`.

import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

import { type FieldControlProps, type FieldLabelProps, FormField } from './form-field';
import { Input, Textarea } from './input';
import { Select, type SelectProps } from './select';
import { Switch } from './switch';

export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A FormField that shows the field's error and gives its value and handlers to `children`. */
export function BoundField<Values extends FieldValues, Output>({
  control,
  name,
  children,
  ...labelProps
}: BoundFieldProps<Values, Output> & {
  children: (field: FieldControlProps & ControllerRenderProps<Values>) => ReactNode;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField {...labelProps} error={fieldState.error?.message}>
      {controlProps => children({ ...controlProps, ...field })}
    </FormField>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...props
}: BoundFieldProps<Values, Output> & Omit<ComponentProps<'input'>, 'name'>): ReactNode {
  return (
    <BoundField control={control} name={name} label={label} hint={hint} className={className}>
      {field => <Input {...field} value={field.value ?? ''} {...props} />}
    </BoundField>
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
  return (
    <BoundField control={control} name={name} label={label} hint={hint} className={className}>
      {field => <Textarea {...field} value={field.value ?? ''} {...props} />}
    </BoundField>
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
  return (
    <BoundField control={control} name={name} label={label} hint={hint} className={className}>
      {field => <Select {...field} onClear={() => field.onChange('')} {...props} />}
    </BoundField>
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
