import { Calendar } from 'lucide-react';
import { type FormEvent, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Input } from '@/components/ui/input';
import { Popover } from '@/components/ui/popover';
import {
  DATE_PRESETS,
  type DateRange,
  formatDateRange,
  getPresetRange,
  getRangeError,
} from '@/lib/date-range';
import { useToday } from '@/lib/hooks/use-today';
import { setUrlParams } from '@/lib/hooks/use-url-params';

interface RangeInputProps {
  range: DateRange | undefined;
  onSelect: (range: DateRange) => void;
}

function PresetList({ range, onSelect }: RangeInputProps): ReactNode {
  const today = useToday();
  return (
    <div className="flex flex-col border-r p-1.5">
      {DATE_PRESETS.map(preset => {
        const presetRange = getPresetRange(preset.id, today);
        return (
          <Button
            key={preset.id}
            variant="ghost"
            aria-pressed={presetRange.from === range?.from && presetRange.to === range.to}
            className="justify-start font-normal aria-pressed:bg-primary-tint aria-pressed:font-medium aria-pressed:text-primary-text"
            onClick={() => onSelect(presetRange)}
          >
            {preset.label}
          </Button>
        );
      })}
    </div>
  );
}

function CustomRangeForm({ range, onSelect }: RangeInputProps): ReactNode {
  const [from, setFrom] = useState(range?.from ?? '');
  const [to, setTo] = useState(range?.to ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getRangeError({ from, to });

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    setIsSubmitted(true);
    if (!error) {
      onSelect({ from, to });
    }
  }

  return (
    <form noValidate className="flex w-52 flex-col gap-3 p-4" onSubmit={handleSubmit}>
      <FormField label="First day">
        {props => (
          <Input
            {...props}
            type="date"
            value={from}
            onChange={event => setFrom(event.target.value)}
          />
        )}
      </FormField>
      <FormField label="Last day" error={isSubmitted ? error : undefined}>
        {props => (
          <Input {...props} type="date" value={to} onChange={event => setTo(event.target.value)} />
        )}
      </FormField>
      <Button type="submit" className="mt-auto">
        Apply
      </Button>
    </form>
  );
}

/** Sets the URL parameters `from` and `to`. An undefined `range` means any date. */
export function DateRangeFilter({
  range,
  className,
}: {
  range: DateRange | undefined;
  className?: string;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectRange(selectedRange: DateRange): void {
    setUrlParams(selectedRange);
    setIsOpen(false);
  }

  const rangeText = range ? formatDateRange(range) : 'Any date';
  const trigger = (
    <Button variant="secondary" aria-label={`Dates: ${rangeText}`} className={className}>
      <Calendar />
      {rangeText}
    </Button>
  );
  return (
    <Popover
      label="Choose dates"
      trigger={trigger}
      open={isOpen}
      onOpenChange={setIsOpen}
      className="flex p-0"
    >
      <PresetList range={range} onSelect={selectRange} />
      <CustomRangeForm range={range} onSelect={selectRange} />
    </Popover>
  );
}
