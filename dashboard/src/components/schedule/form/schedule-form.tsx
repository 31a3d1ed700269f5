import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormFooter } from '@/components/ui/form-footer';
import { TextField } from '@/components/ui/form-inputs';

import { getAssignmentErrorMessage } from '../assignment-errors';
import { AssigneeFields } from './assignee-fields';
import { RecurrenceKindField } from './recurrence-kind-field';
import { scheduleSchema, type ScheduleValues } from './schedule-schema';
import { ScheduleSummary } from './schedule-summary';
import { WeekdayField } from './weekday-field';

interface ScheduleFormProps {
  defaultValues: ScheduleValues;
  /** An existing schedule cannot become a one-off assignment. */
  isNew: boolean;
  onSubmit: (values: ScheduleValues) => Promise<void>;
  onCancel: () => void;
}

export function ScheduleForm({
  defaultValues,
  isNew,
  onSubmit,
  onCancel,
}: ScheduleFormProps): ReactNode {
  const form = useForm<ScheduleValues>({ resolver: yupResolver(scheduleSchema), defaultValues });
  const { control } = form;
  const isRecurring = useWatch({ control, name: 'isRecurring' });
  const submitForm = form.handleSubmit(values =>
    onSubmit(values).catch(error =>
      form.setError('root', { message: getAssignmentErrorMessage(error) }),
    ),
  );

  return (
    <form noValidate className="grid gap-4" onSubmit={submitForm}>
      {isNew && <RecurrenceKindField control={control} />}
      <AssigneeFields control={control} />
      {isRecurring && <WeekdayField control={control} />}
      <div className="grid grid-cols-4 gap-4">
        {!isRecurring && (
          <TextField
            control={control}
            name="startDate"
            label="Date"
            type="date"
            className="col-span-2"
          />
        )}
        <TextField control={control} name="windowStart" label="From" type="time" />
        <TextField control={control} name="windowEnd" label="Until" type="time" />
        {isRecurring && (
          <>
            <TextField
              control={control}
              name="repeatIntervalMinutes"
              label="Minutes between rounds"
              placeholder="Empty for a single round"
              inputMode="numeric"
              className="col-span-2"
            />
            <TextField
              control={control}
              name="startDate"
              label="First day"
              type="date"
              className="col-span-2"
            />
            <TextField
              control={control}
              name="endDate"
              label="Last day (optional)"
              type="date"
              className="col-span-2"
            />
          </>
        )}
      </div>
      <ScheduleSummary control={control} />
      <FormFooter
        control={control}
        submitLabel={isRecurring ? 'Save schedule' : 'Save round'}
        onCancel={onCancel}
      />
    </form>
  );
}
