import type { ShiftSummary } from '@beatline/api-client';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../components/common';
import { useOpenEndPatrol } from '../../components/patrol/useOpenEndPatrol';
import { useShiftText } from './useShiftText';

/** The shift during a patrol, which must end before the check-out. */
export function ShiftRow({ shift }: { shift: ShiftSummary }): ReactElement {
  const { duration, siteAndStart } = useShiftText(shift);
  const openEndPatrol = useOpenEndPatrol();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="check-circle-outline"
        tone="success"
        title={`On duty · ${duration}`}
        subtitle={siteAndStart}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="End your patrol before you check out"
        message="A patrol that is still running when your shift ends counts as abandoned."
        confirmLabel="End patrol"
        cancelLabel="Keep patrolling"
        onConfirm={() => {
          setIsSheetVisible(false);
          openEndPatrol();
        }}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
