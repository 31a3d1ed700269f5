import { type ErrorResponse, type ImportResult, importUsers } from '@beatline/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getErrorMessage } from '@/lib/errors';

const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
// Hashing the passwords of 5,000 rows can outlast the default timeout.
const IMPORT_TIMEOUT_MS = 300_000;

class FileTooLargeError extends Error {}

export interface FileImportResult extends ImportResult {
  /** A copy in memory of the bytes that were sent, unaffected by later changes on disk. */
  file: File;
}

async function sendFile(source: File, isDryRun: boolean): Promise<FileImportResult> {
  if (source.size > MAX_FILE_SIZE_BYTES) {
    throw new FileTooLargeError(`size must be at most ${MAX_FILE_SIZE_BYTES}, got ${source.size}`);
  }
  const file = new File([await source.arrayBuffer()], source.name);
  const { data } = await importUsers({
    body: { file },
    query: { dryRun: isDryRun },
    timeout: IMPORT_TIMEOUT_MS,
  });
  return { ...data, file };
}

export function useImportRequest({
  isDryRun,
}: {
  isDryRun: boolean;
}): UseMutationResult<FileImportResult, Error, File> {
  return useMutation({ mutationFn: file => sendFile(file, isDryRun), gcTime: 0 });
}

export function getImportErrorMessage(error: Error): string {
  if (error instanceof FileTooLargeError) {
    return 'The file is larger than 5 MB. Remove the columns and sheets that the import ignores.';
  }
  const body = isAxiosError<ErrorResponse>(error) ? error.response?.data : undefined;
  // The server writes this one message for the admin, because it names rows and columns.
  return body?.code === 'invalid_import_file' ? body.message : getErrorMessage(error);
}
