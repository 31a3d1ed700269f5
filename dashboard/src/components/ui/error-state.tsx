import { RotateCw, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/lib/errors';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
  className?: string;
}

export function ErrorState({ error, onRetry, className }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      role="alert"
      icon={TriangleAlert}
      tone="danger"
      title="This couldn't be loaded"
      description={getErrorMessage(error)}
      className={className}
      action={
        onRetry && (
          <Button variant="secondary" onClick={() => onRetry()}>
            <RotateCw />
            Retry
          </Button>
        )
      }
    />
  );
}
