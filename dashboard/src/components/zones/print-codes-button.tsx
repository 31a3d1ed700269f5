import { downloadQrCodes } from '@beatline/api-client';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { DOWNLOAD_OPTIONS } from '@/lib/download';
import { useDownload } from '@/lib/hooks/use-download';
import { useCheckpoints } from '@/lib/query/configuration';

/** Downloads the QR code of `checkpointId`, or without it those of all checkpoints. */
export function PrintCodesButton({ checkpointId }: { checkpointId?: string }): ReactNode {
  const checkpoints = useCheckpoints().data;
  const { mutate, isPending } = useDownload('PDF', () =>
    downloadQrCodes({ query: { checkpointId }, ...DOWNLOAD_OPTIONS }),
  );
  const buttonProps = { isLoading: isPending, onClick: () => mutate() };

  if (checkpointId) {
    return <IconButton icon={Printer} label="Print QR code" {...buttonProps} />;
  }
  return (
    <Button variant="secondary" disabled={!checkpoints?.length} {...buttonProps}>
      <Printer />
      Print QR codes
    </Button>
  );
}
