import { LoaderCircle } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { MeterBar } from '@/components/ui/meter-bar';
import { formatCount, formatNumber } from '@/lib/format';
import { useLiveMessages } from '@/lib/live/live-provider';
import { useCurrentUser } from '@/lib/session';

const SPINNER_PROPS = {
  role: 'status',
  icon: LoaderCircle,
  className: 'py-6 [&_svg]:animate-spin',
};

export function ValidationProgress(): ReactNode {
  return (
    <EmptyState {...SPINNER_PROPS} title="Checking the file…" description="Nobody is added yet." />
  );
}

export function CreationProgress({ rowCount }: { rowCount: number }): ReactNode {
  const adminId = useCurrentUser().id;
  const [processedRowCount, setProcessedRowCount] = useState(0);
  useLiveMessages(message => {
    if (message.type === 'importProgress' && message.adminId === adminId) {
      setProcessedRowCount(Math.min(message.processedRowCount, rowCount));
    }
  });

  return (
    <>
      <EmptyState
        {...SPINNER_PROPS}
        title={`Adding ${formatCount(rowCount, 'employee')}…`}
        description="Keep this page open to get their passwords."
      />
      <div
        role="progressbar"
        aria-label="Passwords created"
        aria-valuenow={processedRowCount}
        aria-valuemax={rowCount}
        className="mx-auto mb-6 grid max-w-sm gap-2 text-center text-xs text-muted"
      >
        <MeterBar percent={(100 * processedRowCount) / rowCount} />
        {formatNumber(processedRowCount)} of {formatNumber(rowCount)}
      </div>
    </>
  );
}
