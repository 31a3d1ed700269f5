import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormError } from '@/components/ui/form-field';
import { mergeClassNames } from '@/lib/class-names';

import type { SettingsValues } from './settings-schema';

export function SaveBar({ form }: { form: UseFormReturn<SettingsValues> }): ReactNode {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  return (
    // The background covers the page's bottom padding, where the form would scroll into view.
    <div
      className={mergeClassNames(
        isDirty && 'sticky -bottom-6 -mb-6 rounded-t-card bg-background pb-6',
      )}
    >
      <Card
        className={mergeClassNames(
          'grid gap-3 px-5 py-3',
          isDirty && 'border-primary shadow-floating',
        )}
      >
        <FormError message={errors.root?.message} />
        <div className="flex items-center gap-2">
          <p className="flex-1 text-muted">
            {isDirty ? 'You have unsaved changes.' : 'Everything is saved.'}
          </p>
          <Button
            variant="secondary"
            disabled={!isDirty || isSubmitting}
            onClick={() => form.reset(undefined, { keepDirtyValues: false })}
          >
            Discard
          </Button>
          <Button type="submit" disabled={!isDirty} isLoading={isSubmitting}>
            Save changes
          </Button>
        </div>
      </Card>
    </div>
  );
}
