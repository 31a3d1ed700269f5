import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { ScheduleValues } from './schedule-schema';

const OPTIONS = [
  { isRecurring: true, label: 'Recurring schedule' },
  { isRecurring: false, label: 'One-off round' },
];

export function RecurrenceKindField({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const { field } = useController({ control, name: 'isRecurring' });
  return (
    <div role="radiogroup" aria-label="How often" className="grid grid-cols-2 gap-4">
      {OPTIONS.map(({ isRecurring, label }) => (
        <label
          key={label}
          className="flex h-10 cursor-pointer items-center gap-2.5 rounded-control border px-3 font-medium has-checked:border-primary has-checked:bg-primary-tint has-checked:text-primary-text"
        >
          <input
            type="radio"
            name={field.name}
            checked={field.value === isRecurring}
            className="size-4 accent-primary"
            onChange={() => field.onChange(isRecurring)}
          />
          {label}
        </label>
      ))}
    </div>
  );
}
