import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './button';
import { Tooltip } from './tooltip';

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'asChild'> {
  icon: LucideIcon;
  /** The accessible name and the tooltip. */
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <Tooltip content={label}>
      <Button variant="secondary" size="icon" aria-label={label} {...props}>
        <Icon />
      </Button>
    </Tooltip>
  );
}
