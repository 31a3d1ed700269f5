import type { LucideIcon } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';

interface SectionProps {
  id?: string;
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Section({ id, icon: Icon, title, children }: SectionProps): ReactElement {
  return (
    <section id={id} aria-label={title} tabIndex={id === undefined ? undefined : -1}>
      <h2>
        <Icon size={16} /> {title}
      </h2>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: SelectOption<Value>[];
  onChange(value: Value): void;
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  const id = useId();

  function selectOption(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => selectOption(event.target.selectedIndex)}>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}
