import { createComment } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';
import * as yup from 'yup';

import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-field';
import { TextareaField } from '@/components/ui/form-inputs';
import { buildTextSchema } from '@/lib/field-schemas';
import { setServerErrors } from '@/lib/forms';
import { useUnloadWarning } from '@/lib/hooks/use-unload-warning';
import { useInvalidateResources } from '@/lib/query/invalidation';

const commentSchema = yup.object({
  text: buildTextSchema(5000).required('Write a comment.'),
});

export function CommentForm({ incidentId }: { incidentId: string }): ReactNode {
  const invalidate = useInvalidateResources();
  const [draftId, setDraftId] = useState(() => generateUuid());
  const form = useForm({ resolver: yupResolver(commentSchema), defaultValues: { text: '' } });
  useUnloadWarning(form.formState.isDirty);

  async function addComment({ text }: { text: string }): Promise<void> {
    // After a lost response, the same text is a replay and edited text is a new comment.
    const id = deriveUuid(text, draftId);
    try {
      await createComment({ body: { id, incidentId, text, at: new Date().toISOString() } });
    } catch (error) {
      setServerErrors(form, error);
      return;
    }
    await invalidate('incidents');
    setDraftId(generateUuid());
    form.reset();
  }

  return (
    <form
      noValidate
      className="mt-4 grid gap-3 border-t pt-4"
      onSubmit={form.handleSubmit(addComment)}
    >
      <TextareaField
        control={form.control}
        name="text"
        label="Comment"
        rows={2}
        readOnly={form.formState.isSubmitting}
      />
      <FormError message={form.formState.errors.root?.message} />
      <div className="flex items-center justify-between gap-4">
        <p className="text-xs text-muted">The reporter and the assignee can read comments.</p>
        <Button type="submit" variant="secondary" isLoading={form.formState.isSubmitting}>
          Add comment
        </Button>
      </div>
    </form>
  );
}
