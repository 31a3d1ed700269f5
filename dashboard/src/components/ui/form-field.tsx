import { type ReactNode, useId } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Notice } from './notice';

export interface FieldControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export interface FieldLabelProps {
  label: string;
  hint?: ReactNode;
  className?: string;
}

interface FormFieldProps extends FieldLabelProps {
  error?: string;
  children: (controlProps: FieldControlProps) => ReactNode;
}

/** Lays out any control with its label, and its error or hint. */
export function FormField({ label, hint, error, className, children }: FormFieldProps): ReactNode {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;
  return (
    <div data-field className={mergeClassNames('flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      {error && (
        <p id={messageId} role="alert" className="text-xs text-danger-text">
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className="text-xs text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}

/** A failure that belongs to no single field. */
export function FormError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Notice tone="danger" role="alert">
      {message}
    </Notice>
  ) : null;
}
