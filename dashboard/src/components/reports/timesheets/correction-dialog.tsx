import type { TimesheetRow } from '@beatline/api-client';
import { type ReactNode, useState } from 'react';

import { FlagNotices } from '@/components/flags/flag-notices';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { formatLocalDate } from '@/lib/format';

import { ExclusionDialog } from './exclusion-dialog';
import { ShiftForm } from './shift-form';
import { ShiftHistory } from './shift-history';
import { getAdditionalFlags, SHIFT_STATUS_TEXTS } from './shift-statuses';

interface CorrectionDialogProps {
  shift: TimesheetRow;
  onClose: () => void;
}

export function CorrectionDialog({ shift, onClose }: CorrectionDialogProps): ReactNode {
  const [isExcluding, setIsExcluding] = useState(false);
  const { hint } = SHIFT_STATUS_TEXTS[shift.status];
  const excludeButton = shift.status !== 'excluded' && (
    <Button
      variant="secondary"
      className="mr-auto text-danger-text"
      onClick={() => setIsExcluding(true)}
    >
      Exclude shift
    </Button>
  );
  return (
    <Dialog
      title="Correct shift"
      description={
        <>
          <bdi>{shift.name}</bdi> · <bdi>{shift.siteName}</bdi> · {formatLocalDate(shift.date)}
        </>
      }
      onClose={onClose}
    >
      <div className="space-y-4">
        {hint && <Notice tone={shift.needsAttention ? 'warning' : 'info'}>{hint}</Notice>}
        <FlagNotices flags={getAdditionalFlags(shift)} />
        <ShiftForm shift={shift} secondaryAction={excludeButton} onClose={onClose} />
        <ShiftHistory shift={shift} />
      </div>
      {isExcluding && (
        <ExclusionDialog shift={shift} onSaved={onClose} onClose={() => setIsExcluding(false)} />
      )}
    </Dialog>
  );
}
