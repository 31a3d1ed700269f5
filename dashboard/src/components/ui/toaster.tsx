import type { ReactNode } from 'react';
import { Toaster as SonnerToaster } from 'sonner';

export function Toaster(): ReactNode {
  return (
    <SonnerToaster
      theme="system"
      position="bottom-center"
      toastOptions={{
        classNames: {
          toast:
            'rounded-card! border-border! bg-surface! font-sans text-foreground! shadow-floating!',
          description: 'text-muted!',
          success: '[&_svg]:text-success-text',
          error: '[&_svg]:text-danger-text',
        },
      }}
    />
  );
}
