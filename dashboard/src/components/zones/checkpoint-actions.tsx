import {
  archiveCheckpoint,
  type CheckpointResponse,
  rotateCheckpointToken,
} from '@beatline/api-client';
import { Archive, RefreshCw } from 'lucide-react';
import type { ReactNode } from 'react';

import { ConfirmButton } from '@/components/map-editor/confirm-button';
import { useRoutes } from '@/lib/query/configuration';

import { PrintCodesButton } from './print-codes-button';

interface CheckpointActionsProps {
  checkpoint: CheckpointResponse;
  onArchived: () => void;
}

export function CheckpointActions({ checkpoint, onArchived }: CheckpointActionsProps): ReactNode {
  const { id, name } = checkpoint;
  const routeNames = (useRoutes().data ?? [])
    .filter(route => route.checkpointIds.includes(id))
    .map(route => route.name);
  const routeNotice =
    routeNames.length > 0 ? `It will be removed from these routes: ${routeNames.join(', ')}. ` : '';

  return (
    <>
      <PrintCodesButton checkpointId={id} />
      <ConfirmButton
        icon={RefreshCw}
        label="Replace QR code"
        dialogTitle={`Replace the QR code of ${name}?`}
        dialogDescription="The code that hangs there now, and any copy of it, will stop working as soon as each phone syncs. Print the new one and put it up."
        successMessage="QR code replaced. Print the new one."
        resource="checkpoints"
        sendRequest={() => rotateCheckpointToken({ path: { id } })}
      />
      <ConfirmButton
        icon={Archive}
        label="Archive checkpoint"
        dialogTitle={`Archive ${name}?`}
        dialogDescription={`Guards will no longer be able to check in at it. ${routeNotice}Past visits are kept.`}
        successMessage={`${name} archived`}
        resource="checkpoints"
        sendRequest={() => archiveCheckpoint({ path: { id } })}
        onDone={onArchived}
      />
    </>
  );
}
