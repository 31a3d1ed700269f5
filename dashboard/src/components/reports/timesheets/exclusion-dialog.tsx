import { excludeShift, type TimesheetRow } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { Dialog } from '@/components/ui/dialog';
import { FormFooter } from '@/components/ui/form-footer';
import { TextareaField } from '@/components/ui/form-inputs';
import { reasonSchema } from '@/lib/reports/shift-schema';

import { useCorrectionSubmit } from './use-correction-submit';

const exclusionSchema = yup.object({ reason: reasonSchema });

interface ExclusionDialogProps {
  shift: TimesheetRow;
  onSaved: () => void;
  onClose: () => void;
}

export function ExclusionDialog({ shift, onSaved, onClose }: ExclusionDialogProps): ReactNode {
  const form = useForm({ resolver: yupResolver(exclusionSchema), defaultValues: { reason: '' } });
  const handleSubmit = useCorrectionSubmit(form, {
    saveCorrection: (id, { reason }) =>
      excludeShift({ body: { id, shiftId: shift.shiftId, reason } }),
    successMessage: 'Shift excluded',
    onSaved,
  });
  return (
    <Dialog
      title="Exclude this shift?"
      description={`It stays on the timesheet of ${shift.name} but counts no hours. You can count it again later by correcting it.`}
      size="sm"
      onClose={onClose}
    >
      <form noValidate className="space-y-4" onSubmit={handleSubmit}>
        <TextareaField control={form.control} name="reason" label="Reason" rows={2} />
        <FormFooter
          control={form.control}
          submitLabel="Exclude shift"
          variant="danger"
          onCancel={onClose}
        />
      </form>
    </Dialog>
  );
}
