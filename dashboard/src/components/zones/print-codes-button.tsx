import { downloadQrCodes } from '@beatline/api-client';
import { useMutation } from '@tanstack/react-query';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { DOWNLOAD_OPTIONS, downloadFile } from '@/lib/download';
import { getErrorMessage } from '@/lib/errors';
import { useCheckpoints } from '@/lib/query/configuration';

/** Downloads the QR code of `checkpointId`, or without it those of all checkpoints. */
export function PrintCodesButton({ checkpointId }: { checkpointId?: string }): ReactNode {
  const checkpoints = useCheckpoints().data;
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      downloadFile(downloadQrCodes({ query: { checkpointId }, ...DOWNLOAD_OPTIONS })),
    onError: error => toast.error(getErrorMessage(error)),
  });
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
