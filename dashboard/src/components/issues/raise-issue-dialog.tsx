import { createIssue, type Position } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { type Control, Controller, useController, useForm } from 'react-hook-form';
import { toast } from 'sonner';
import * as yup from 'yup';

import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { FormFooter } from '@/components/ui/form-footer';
import { SelectField, TextareaField, TextField } from '@/components/ui/form-inputs';
import { buildTextSchema } from '@/lib/field-schemas';
import { formatCoordinates } from '@/lib/format';
import { setServerErrors } from '@/lib/forms';
import { useRequestId } from '@/lib/hooks/use-request-id';
import { CATEGORIES, CATEGORY_OPTIONS, SEVERITIES, SEVERITY_OPTIONS } from '@/lib/incidents';
import { getIssuePath } from '@/lib/paths';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { AssigneeField } from './assignee-field';
import { LazyIssueMap } from './lazy-issue-map';

const issueSchema = yup.object({
  title: buildTextSchema(200).required('Enter a title.'),
  description: buildTextSchema(5000),
  category: yup.string().oneOf(CATEGORIES).required('Choose a category.'),
  severity: yup.string().oneOf(SEVERITIES).required(),
  assigneeId: yup.string().defined(),
  position: yup.mixed<Position>().required('Click the map to show where the issue is.'),
});

type IssueValues = yup.InferType<typeof issueSchema>;

function PositionField({ control }: { control: Control<IssueValues> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'position' });
  const hint = field.value
    ? formatCoordinates(field.value)
    : 'Click the map, or move it with the arrow keys and press Enter.';
  return (
    <FormField label="Location" hint={hint} error={fieldState.error?.message}>
      {controlProps => (
        <div
          role="group"
          aria-label="Location"
          aria-describedby={controlProps['aria-describedby']}
          data-invalid={fieldState.invalid}
          className="grid min-h-72 flex-1 overflow-hidden rounded-control border data-[invalid=true]:border-danger-text [&_.leaflet-container]:cursor-crosshair! [&_.leaflet-interactive]:cursor-crosshair!"
        >
          <LazyIssueMap position={field.value ?? null} onChange={field.onChange} />
        </div>
      )}
    </FormField>
  );
}

export function RaiseIssueDialog({ onClose }: { onClose: () => void }): ReactNode {
  const router = useRouter();
  const invalidate = useInvalidateResources();
  const getRequestId = useRequestId();
  const form = useForm<IssueValues>({
    resolver: yupResolver(issueSchema),
    defaultValues: { title: '', description: '', severity: 'medium', assigneeId: '' },
  });
  const { control } = form;

  async function raiseIssue(values: IssueValues): Promise<void> {
    const { position, assigneeId, ...fields } = values;
    const id = getRequestId(values);
    try {
      await createIssue({ body: { id, ...fields, ...position, assigneeId: assigneeId || null } });
    } catch (error) {
      setServerErrors(form, error);
      return;
    }
    await invalidate('incidents');
    toast.success('Issue raised');
    router.push(getIssuePath(id));
  }

  return (
    <Dialog
      size="xl"
      title="Raise an issue"
      description="Whoever you assign sees it on their phone. A critical issue alerts every admin."
      onClose={onClose}
    >
      <form noValidate className="grid gap-4" onSubmit={form.handleSubmit(raiseIssue)}>
        <div className="grid gap-x-6 gap-y-4 md:grid-cols-[minmax(18rem,2fr)_3fr]">
          <div className="grid grid-cols-2 content-start gap-4">
            <TextField control={control} name="title" label="Title" className="col-span-2" />
            <SelectField
              control={control}
              name="category"
              label="Category"
              options={CATEGORY_OPTIONS}
            />
            <SelectField
              control={control}
              name="severity"
              label="Severity"
              options={SEVERITY_OPTIONS}
            />
            <TextareaField
              control={control}
              name="description"
              label="Description (optional)"
              rows={6}
              className="col-span-2"
            />
            <Controller
              control={control}
              name="assigneeId"
              render={({ field, fieldState }) => (
                <AssigneeField
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error && 'This employee is no longer active.'}
                  className="col-span-2"
                />
              )}
            />
          </div>
          <PositionField control={control} />
        </div>
        <FormFooter control={control} submitLabel="Raise issue" onCancel={onClose} />
      </form>
    </Dialog>
  );
}
