import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';

import { ShiftForm } from './shift-form';

export function AddShiftDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog
      title="Add shift"
      description="For work that the phone didn't record. If the phone sends the same hours later, they aren't counted twice."
      onClose={onClose}
    >
      <ShiftForm onClose={onClose} />
    </Dialog>
  );
}
