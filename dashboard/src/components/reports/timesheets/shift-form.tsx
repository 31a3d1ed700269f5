import { addShift, adjustShift, type TimesheetRow } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';

import { EmployeePicker } from '@/components/filters/employee-picker';
import { Button } from '@/components/ui/button';
import { DialogFooter } from '@/components/ui/dialog';
import { FormError, FormField } from '@/components/ui/form-field';
import { SelectField, TextareaField, TextField } from '@/components/ui/form-inputs';
import { formatDuration } from '@/lib/format';
import { useSites } from '@/lib/query/configuration';
import {
  buildShiftSchema,
  formatTimeInput,
  getDurationMinutes,
  parseShiftTimes,
  type ShiftValues,
} from '@/lib/reports/shift-times';
import { useCompany } from '@/lib/session';

import { useReportFilters } from '../use-report-params';
import { useCorrectionSubmit } from './use-correction-submit';

function OwnerFields({ control }: { control: Control<ShiftValues> }): ReactNode {
  const siteOptions = useSites().map(site => ({ value: site.id, label: site.name }));
  const { field, fieldState } = useController({ control, name: 'userId' });
  return (
    <>
      <FormField label="Employee" error={fieldState.error?.message}>
        {props => <EmployeePicker {...props} {...field} />}
      </FormField>
      <SelectField control={control} name="siteId" label="Site" options={siteOptions} />
    </>
  );
}

interface ShiftFormProps {
  /** The shift to correct. Without it, the form adds one. */
  shift?: TimesheetRow;
  secondaryAction?: ReactNode;
  onClose: () => void;
}

export function ShiftForm({ shift, secondaryAction, onClose }: ShiftFormProps): ReactNode {
  const { timezone: timeZone, maxShiftHours } = useCompany();
  const filters = useReportFilters();
  const sites = useSites();
  const context = { timeZone, maxShiftHours, initialTimes: shift };
  const form = useForm<ShiftValues>({
    resolver: yupResolver(buildShiftSchema(context)),
    defaultValues: {
      userId: shift?.userId ?? filters.userId ?? '',
      siteId: shift?.siteId ?? filters.siteId ?? (sites.length === 1 ? sites[0].id : ''),
      checkInAt: formatTimeInput(shift?.checkInAt, timeZone),
      checkOutAt: formatTimeInput(shift?.checkOutAt, timeZone),
      reason: '',
    },
  });
  const { control, formState } = form;
  const [checkInAt, checkOutAt] = useWatch({ control, name: ['checkInAt', 'checkOutAt'] });
  const times = parseShiftTimes({ checkInAt, checkOutAt }, context);
  const durationMinutes = times ? getDurationMinutes(times) : 0;

  const handleSubmit = useCorrectionSubmit(form, {
    saveCorrection: (id, { userId, siteId, reason }) => {
      if (!times) {
        throw new RangeError(
          `checkInAt and checkOutAt must be valid, got ${checkInAt}, ${checkOutAt}`,
        );
      }
      return shift
        ? adjustShift({ body: { id, shiftId: shift.shiftId, reason, ...times } })
        : addShift({ body: { id, userId, siteId, reason, ...times } });
    },
    successMessage: shift ? 'Shift corrected' : 'Shift added',
    onSaved: onClose,
  });

  return (
    <form noValidate className="space-y-4" onSubmit={handleSubmit}>
      <div className="grid gap-4 sm:grid-cols-2">
        {!shift && <OwnerFields control={control} />}
        <TextField
          control={control}
          name="checkInAt"
          type="datetime-local"
          label="Check-in"
          hint={`Time zone: ${timeZone.replaceAll('_', ' ')}`}
        />
        <TextField
          control={control}
          name="checkOutAt"
          type="datetime-local"
          label="Check-out"
          hint={durationMinutes > 0 && `Counts as ${formatDuration(durationMinutes)}`}
        />
      </div>
      <TextareaField
        control={control}
        name="reason"
        label="Reason"
        rows={2}
        hint="Shown on the timesheet with your name."
      />
      <FormError message={formState.errors.root?.message} />
      <DialogFooter>
        {secondaryAction}
        <Button variant="secondary" onClick={onClose}>
          Cancel
        </Button>
        <Button type="submit" isLoading={formState.isSubmitting}>
          {shift ? 'Save correction' : 'Add shift'}
        </Button>
      </DialogFooter>
    </form>
  );
}
