import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle } from 'lucide-react';
import { Slot } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

const getButtonClasses = cva(
  'inline-flex shrink-0 items-center justify-center gap-2 rounded-control font-medium whitespace-nowrap transition-colors active:brightness-95 disabled:pointer-events-none disabled:opacity-55 [&_svg]:size-4 [&_svg]:shrink-0',
  {
    variants: {
      variant: {
        primary: 'bg-primary text-white hover:bg-blue-700',
        secondary: 'border bg-surface hover:bg-subtle',
        ghost: 'hover:bg-subtle',
        danger: 'bg-danger text-white hover:bg-red-800',
      },
      size: { md: 'h-9 px-3.5', sm: 'h-8 px-2.5 text-xs', icon: 'size-9', iconSm: 'size-8' },
    },
    defaultVariants: { variant: 'primary', size: 'md' },
  },
);

export interface ButtonProps
  extends ComponentProps<'button'>, VariantProps<typeof getButtonClasses> {
  /** Styles the only child, such as a link, instead of rendering a button. */
  asChild?: boolean;
  /** Disables the button and shows a spinner in place of its icon. */
  isLoading?: boolean;
}

export function Button({
  variant,
  size,
  asChild,
  isLoading,
  disabled,
  className,
  children,
  ...props
}: ButtonProps): ReactNode {
  const classes = mergeClassNames(
    getButtonClasses({ variant, size }),
    isLoading && '[&>svg+svg]:hidden',
    className,
  );
  if (asChild) {
    return (
      <Slot.Root className={classes} {...props}>
        {children}
      </Slot.Root>
    );
  }
  return (
    <button
      type="button"
      className={classes}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      {...props}
    >
      {isLoading && <LoaderCircle className="animate-spin" />}
      {children}
    </button>
  );
}
