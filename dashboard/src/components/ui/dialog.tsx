import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Button } from './button';
import { useRegisterOpenDialog } from './open-dialogs';

const SIZE_CLASSES = { sm: 'max-w-md', md: 'max-w-xl', lg: 'max-w-3xl', xl: 'max-w-5xl' };

interface DialogProps {
  title: string;
  description?: ReactNode;
  size?: keyof typeof SIZE_CLASSES;
  role?: 'dialog' | 'alertdialog';
  /** Off by default, so that a stray click discards no typed text. */
  closesOnOutsideClick?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function DialogOverlay(props: ComponentProps<typeof RadixDialog.Overlay>): ReactNode {
  return (
    <RadixDialog.Overlay
      className="fixed inset-0 z-50 flex overflow-y-auto bg-slate-950/55 p-4"
      {...props}
    />
  );
}

/** A modal that is open for as long as it is mounted. */
export function Dialog({
  title,
  description,
  size = 'md',
  role = 'dialog',
  closesOnOutsideClick,
  onClose,
  children,
}: DialogProps): ReactNode {
  useRegisterOpenDialog();
  // Radix restores focus only to a Dialog.Trigger, and this dialog has none.
  const [previousFocusElement] = useState(() => document.activeElement);
  // Escape is easy to press twice when closing a menu, so it must not discard typed text.
  const [hasTypedText, setHasTypedText] = useState(false);
  return (
    <RadixDialog.Root open onOpenChange={() => onClose()}>
      <RadixDialog.Portal>
        <DialogOverlay>
          <RadixDialog.Content
            role={role}
            {...(!description && { 'aria-describedby': undefined })}
            onInteractOutside={closesOnOutsideClick ? undefined : event => event.preventDefault()}
            onInput={() => setHasTypedText(true)}
            onEscapeKeyDown={hasTypedText ? event => event.preventDefault() : undefined}
            onCloseAutoFocus={() =>
              previousFocusElement instanceof HTMLElement && previousFocusElement.focus()
            }
            className={mergeClassNames(
              'floating-panel relative m-auto w-full min-w-0 p-6',
              SIZE_CLASSES[size],
            )}
          >
            <div className="mb-5">
              <RadixDialog.Title className="pr-8 text-lg font-semibold wrap-anywhere">
                {title}
              </RadixDialog.Title>
              {description && (
                <RadixDialog.Description asChild>
                  <div className="mt-1 wrap-anywhere text-muted">{description}</div>
                </RadixDialog.Description>
              )}
            </div>
            {children}
            <RadixDialog.Close asChild>
              <Button
                variant="ghost"
                size="iconSm"
                aria-label="Close"
                className="absolute top-5 right-4"
              >
                <X />
              </Button>
            </RadixDialog.Close>
          </RadixDialog.Content>
        </DialogOverlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function DialogFooter({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return (
    <div
      className={mergeClassNames('flex flex-wrap justify-end gap-2 pt-2', className)}
      {...props}
    />
  );
}
