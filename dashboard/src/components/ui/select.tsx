import { Check, ChevronDown, type LucideIcon } from 'lucide-react';
import { Select as RadixSelect } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { CONTROL_CLASSES } from './input';

// Radix reserves the empty string for "show the placeholder".
const EMPTY_OPTION_VALUE = '__empty__';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps<Value extends string> extends Omit<
  ComponentProps<'button'>,
  'value' | 'onChange'
> {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Adds a first option, such as "All sites", that stands for no value and calls `onClear`. */
  emptyLabel?: string;
  onClear?: () => void;
  placeholder?: string;
  icon?: LucideIcon;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  emptyLabel,
  onClear,
  placeholder = 'Choose…',
  icon: Icon,
  className,
  ...props
}: SelectProps<Value>): ReactNode {
  const items = emptyLabel
    ? [{ value: EMPTY_OPTION_VALUE, label: emptyLabel }, ...options]
    : options;
  const selectedItem = items.find(item => item.value === (value || EMPTY_OPTION_VALUE));

  function handleValueChange(itemValue: string): void {
    const option = options.find(candidate => candidate.value === itemValue);
    if (option) {
      onChange(option.value);
    } else if (itemValue === EMPTY_OPTION_VALUE) {
      onClear?.();
    }
  }

  return (
    <RadixSelect.Root value={selectedItem?.value ?? ''} onValueChange={handleValueChange}>
      <RadixSelect.Trigger
        className={mergeClassNames(
          CONTROL_CLASSES,
          'flex items-center gap-2 data-placeholder:text-muted',
          className,
        )}
        {...props}
      >
        {Icon && <Icon className="size-4 shrink-0" />}
        <span className="flex-1 truncate text-left">
          <RadixSelect.Value placeholder={placeholder} />
        </span>
        <ChevronDown className="size-4 shrink-0" />
      </RadixSelect.Trigger>
      <RadixSelect.Portal>
        <RadixSelect.Content
          position="popper"
          sideOffset={4}
          className="floating-panel max-h-[min(22rem,var(--radix-select-content-available-height))] max-w-sm min-w-(--radix-select-trigger-width)"
        >
          <RadixSelect.Viewport className="p-1">
            {items.map(item => (
              <RadixSelect.Item
                key={item.value}
                value={item.value}
                className="menu-item relative pr-9 wrap-anywhere"
              >
                <RadixSelect.ItemText>{item.label}</RadixSelect.ItemText>
                <RadixSelect.ItemIndicator className="absolute right-2.5">
                  <Check className="size-4 text-primary-text" />
                </RadixSelect.ItemIndicator>
              </RadixSelect.Item>
            ))}
          </RadixSelect.Viewport>
        </RadixSelect.Content>
      </RadixSelect.Portal>
    </RadixSelect.Root>
  );
}
