import { addShift, adjustShift, type TimesheetRow } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { EmployeeField } from '@/components/filters/employee-field';
import { FormFooter } from '@/components/ui/form-footer';
import { SelectField, TextareaField, TextField } from '@/components/ui/form-inputs';
import { formatDuration, formatTimeZoneId } from '@/lib/format';
import { useSites } from '@/lib/query/configuration';
import { buildRecordOptions, getOnlyRecordId } from '@/lib/record-options';
import { buildShiftSchema, type ShiftValues } from '@/lib/reports/shift-schema';
import { formatTimeInput, getDurationMinutes, parseShiftTimes } from '@/lib/reports/shift-times';
import { useCompany } from '@/lib/session';

import { useReportFilters } from '../use-report-params';
import { useCorrectionSubmit } from './use-correction-submit';

function OwnerFields({ control }: { control: Control<ShiftValues> }): ReactNode {
  const siteOptions = buildRecordOptions(useSites());
  return (
    <>
      <EmployeeField control={control} name="userId" label="Employee" />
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
      siteId: shift?.siteId ?? filters.siteId ?? getOnlyRecordId(sites),
      checkInAt: formatTimeInput(shift?.checkInAt, timeZone),
      checkOutAt: formatTimeInput(shift?.checkOutAt, timeZone),
      reason: '',
    },
  });
  const { control } = form;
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
          hint={`Time zone: ${formatTimeZoneId(timeZone)}`}
        />
        <TextField
          control={control}
          name="checkOutAt"
          type="datetime-local"
          label="Check-out"
          autoFocus={shift?.checkOutAt === null}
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
      <FormFooter
        control={control}
        submitLabel={shift ? 'Save correction' : 'Add shift'}
        secondaryAction={secondaryAction}
        onCancel={onClose}
      />
    </form>
  );
}
