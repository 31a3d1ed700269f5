import type { ReactNode } from 'react';
import { Toaster as SonnerToaster } from 'sonner';

import { useIsDialogOpen } from './open-dialogs';

export function Toaster(): ReactNode {
  // A tall dialog has its buttons at the bottom of the window.
  const position = useIsDialogOpen() ? 'top-center' : 'bottom-center';
  return (
    <SonnerToaster
      theme="system"
      position={position}
      toastOptions={{
        classNames: {
          toast:
            'rounded-card! border-border! bg-surface! font-sans text-foreground! shadow-floating!',
          description: 'text-muted!',
          success: '[&_svg]:text-success-text',
          warning: '[&_svg]:text-warning-text',
          error: '[&_svg]:text-danger-text',
        },
      }}
    />
  );
}
