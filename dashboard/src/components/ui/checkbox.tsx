import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

interface CheckboxProps extends Omit<ComponentProps<'input'>, 'type' | 'onChange'> {
  /** Without it, pass `aria-label`. */
  label?: ReactNode;
  onCheckedChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  onCheckedChange,
  className,
  ...props
}: CheckboxProps): ReactNode {
  return (
    <label
      className={mergeClassNames(
        'flex min-h-6 cursor-pointer items-center gap-2.5 has-disabled:opacity-55',
        className,
      )}
    >
      <input
        type="checkbox"
        className="size-4 shrink-0 accent-primary"
        onChange={event => onCheckedChange(event.target.checked)}
        {...props}
      />
      {label}
    </label>
  );
}
