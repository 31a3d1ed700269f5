import type { LucideIcon } from 'lucide-react';
import { DropdownMenu as RadixMenu } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

interface DropdownMenuProps {
  trigger: ReactNode;
  align?: 'start' | 'end';
  children: ReactNode;
}

export function DropdownMenu({ trigger, align = 'end', children }: DropdownMenuProps): ReactNode {
  return (
    <RadixMenu.Root modal={false}>
      <RadixMenu.Trigger asChild>{trigger}</RadixMenu.Trigger>
      <RadixMenu.Portal>
        <RadixMenu.Content
          align={align}
          sideOffset={4}
          collisionPadding={8}
          className="floating-panel min-w-52 p-1"
        >
          {children}
        </RadixMenu.Content>
      </RadixMenu.Portal>
    </RadixMenu.Root>
  );
}

interface DropdownMenuItemProps extends Omit<ComponentProps<typeof RadixMenu.Item>, 'asChild'> {
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export function DropdownMenuItem({
  icon: Icon,
  isDestructive,
  children,
  ...props
}: DropdownMenuItemProps): ReactNode {
  return (
    <RadixMenu.Item
      className={mergeClassNames('menu-item', isDestructive && 'text-danger-text')}
      {...props}
    >
      {Icon && <Icon />}
      {children}
    </RadixMenu.Item>
  );
}

export function DropdownMenuSeparator(): ReactNode {
  return <RadixMenu.Separator className="-mx-1 my-1 border-t" />;
}
