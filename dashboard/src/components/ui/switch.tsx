import { Switch as RadixSwitch } from 'radix-ui';
import { type ComponentProps, type ReactNode, useId } from 'react';

import { mergeClassNames } from '@/lib/class-names';

interface SwitchProps extends ComponentProps<typeof RadixSwitch.Root> {
  label: string;
  hint?: ReactNode;
}

export function Switch({ label, hint, className, ...props }: SwitchProps): ReactNode {
  const id = useId();
  return (
    <div className={mergeClassNames('flex items-center justify-between gap-4', className)}>
      <div className="min-w-0">
        <label htmlFor={id} className="font-medium">
          {label}
        </label>
        {hint && (
          <p id={`${id}-hint`} className="text-xs text-muted">
            {hint}
          </p>
        )}
      </div>
      <RadixSwitch.Root
        id={id}
        aria-describedby={hint ? `${id}-hint` : undefined}
        className="h-6 w-10 shrink-0 rounded-full bg-border-strong p-0.5 transition-colors disabled:opacity-55 aria-checked:bg-primary"
        {...props}
      >
        <RadixSwitch.Thumb className="block size-5 rounded-full bg-white transition-transform data-[state=checked]:translate-x-4" />
      </RadixSwitch.Root>
    </div>
  );
}
