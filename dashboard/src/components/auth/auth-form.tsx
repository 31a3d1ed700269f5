import { type ReactNode, useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-field';

interface AuthFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<void>;
  children: ReactNode;
}

export function AuthForm<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  children,
}: AuthFormProps<Values>): ReactNode {
  const { errors, isReady, isSubmitting, isSubmitSuccessful } = form.formState;
  const formRef = useRef<HTMLFormElement>(null);

  useEffect(() => {
    if (isReady) {
      formRef.current?.querySelector('input')?.focus();
    }
  }, [isReady]);

  return (
    <form ref={formRef} method="post" noValidate onSubmit={form.handleSubmit(onSubmit)}>
      {/* The page is prerendered, and hydration would discard text typed before it. */}
      <fieldset disabled={!isReady} className="grid gap-4">
        <FormError message={errors.root?.message} />
        {children}
        <Button type="submit" className="mt-2 h-10" isLoading={isSubmitting || isSubmitSuccessful}>
          {submitLabel}
        </Button>
      </fieldset>
    </form>
  );
}
