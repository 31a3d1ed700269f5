import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/components/ui/button';

import { WEEKDAYS } from '../recurrence';
import type { ScheduleValues } from './schedule-schema';

export function WeekdayField({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = field.value.filter(other => other !== weekday);
    field.onChange(field.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  return (
    <fieldset>
      <legend className="mb-1.5 font-medium">Days</legend>
      <div className="grid grid-cols-7 gap-1.5">
        {WEEKDAYS.map(({ number, name }) => (
          <Button
            key={number}
            variant="secondary"

            aria-pressed={field.value.includes(number)}
            className="gap-1 px-0 text-muted aria-pressed:border-transparent aria-pressed:bg-primary-tint aria-pressed:text-primary-text"
            onClick={() => toggleWeekday(number)}
          >
            {field.value.includes(number) && <Check />}
            <span aria-hidden>{name.slice(0, 3)}</span>
            <span className="sr-only">{name}</span>
          </Button>
        ))}
      </div>
      {fieldState.error && (
        <p role="alert" className="mt-1.5 text-xs text-danger-text">
          {fieldState.error.message}
        </p>
      )}
    </fieldset>
  );
}
