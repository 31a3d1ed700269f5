import { uploadMedia } from '@beatline/api-client';
import { useMutation } from '@tanstack/react-query';
import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';

import { FileDropzone } from '@/components/ui/file-dropzone';
import { FormError } from '@/components/ui/form-field';
import { getErrorMessage, isTransientError } from '@/lib/errors';

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface UploadedImage {
  url: string;
  name: string;
  width: number;
  height: number;
}

async function uploadImage(file: File): Promise<UploadedImage> {
  // A browser reports a network error when the server refuses a large body part-way.
  if (file.size > MAX_FILE_SIZE_BYTES) {
    throw new RangeError(`file.size must be at most ${MAX_FILE_SIZE_BYTES}, got ${file.size}`);
  }
  const { data } = await uploadMedia({
    body: { id: generateUuid(), kind: 'sitePlan', file },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  const { width, height } = await createImageBitmap(file);
  return { url: data.url, name: file.name.replace(/\.\w+$/, ''), width, height };
}

function describeUploadError(error: Error): string {
  return isTransientError(error)
    ? getErrorMessage(error)
    : 'Choose a PNG or JPEG image of at most 10 MB and 40 megapixels.';
}

interface PlanImageFieldProps {
  error: string | undefined;
  onUpload: (image: UploadedImage) => void;
}

export function PlanImageField({ error, onUpload }: PlanImageFieldProps): ReactNode {
  const upload = useMutation({ mutationFn: uploadImage });
  return (
    <>
      <FileDropzone
        label="Plan image"
        hint="PNG or JPEG with north at the top, up to 10 MB"
        accept="image/png,image/jpeg"
        onSelect={file => upload.mutate(file, { onSuccess: onUpload })}
      />
      {upload.isPending && (
        <p role="status" className="flex items-center gap-2 text-muted">
          <LoaderCircle className="size-4 animate-spin" />
          Uploading…
        </p>
      )}
      <FormError message={upload.error ? describeUploadError(upload.error) : error} />
    </>
  );
}
