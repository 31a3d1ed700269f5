import { Command } from 'cmdk';
import { Check } from 'lucide-react';
import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';

import { ComboboxInput, ComboboxTrigger } from '@/components/ui/combobox';
import { Popover } from '@/components/ui/popover';
import { formatTimeZoneId } from '@/lib/format';

interface TimeZoneListProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** Return a name such as "India Standard Time". */
function getTimeZoneName(timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(part => part.type === 'timeZoneName')?.value ?? '';
}

function TimeZoneList({ value, onChange }: TimeZoneListProps): ReactNode {
  const options = useMemo(() => {
    const timeZones = new Set([value, ...Intl.supportedValuesOf('timeZone'), 'UTC']);
    return Array.from(timeZones, id => ({
      id,
      label: formatTimeZoneId(id),
      name: getTimeZoneName(id),
    }));
  }, [value]);
  return (
    <Command
      label="Search time zones"
      filter={(text, search) => Number(text.toLowerCase().includes(search.trim().toLowerCase()))}
    >
      <ComboboxInput placeholder="City or time zone" />
      <Command.List label="Time zones" className="max-h-72 overflow-y-auto p-1">
        {options.map(({ id, label, name }) => (
          <Command.Item
            key={id}
            value={`${id} ${label} ${name}`}
            className="menu-item"
            onSelect={() => onChange(id)}
          >
            <span className="flex-1">
              {label}
              <span className="block text-xs text-muted">{name}</span>
            </span>
            {id === value && <Check className="text-primary-text" />}
          </Command.Item>
        ))}
      </Command.List>
      <Command.Empty className="px-3 pt-3 pb-5 text-center text-muted">
        No time zone matches. Try the country or its capital.
      </Command.Empty>
    </Command>
  );
}

export function TimeZonePicker({
  value,
  onChange,
  ...props
}: TimeZoneListProps & Omit<ComponentProps<'button'>, 'value' | 'onChange'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  const trigger = <ComboboxTrigger {...props}>{formatTimeZoneId(value)}</ComboboxTrigger>;
  return (
    <Popover
      label="Choose a time zone"
      trigger={trigger}
      open={isOpen}
      onOpenChange={setIsOpen}
      className="w-80 p-0"
    >
      <TimeZoneList value={value} onChange={selectTimeZone} />
    </Popover>
  );
}
