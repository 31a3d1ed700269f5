import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { toast } from 'sonner';

import { downloadFile } from '@/lib/download';
import { getErrorMessage } from '@/lib/errors';

/** Download a file. A toast shows the progress, also after the admin has left the page. */
export function useDownload(
  fileType: 'CSV' | 'Excel file' | 'PDF',
  requestFile: () => Promise<AxiosResponse<unknown>>,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      toast
        .promise(downloadFile(requestFile()), {
          loading: `Preparing the ${fileType}…`,
          success: `${fileType} downloaded`,
          error: getErrorMessage,
        })
        .unwrap(),
  });
}
