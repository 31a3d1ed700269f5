import { RotateCw, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function CrashState(): ReactNode {
  return (
    <EmptyState
      role="alert"
      icon={TriangleAlert}
      tone="danger"
      title="This page stopped working"
      description="Everything that you saved is safe. Check your connection, then reload."
      action={
        <Button onClick={() => window.location.reload()}>
          <RotateCw />
          Reload
        </Button>
      }
    />
  );
}
