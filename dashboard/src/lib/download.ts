import { type AxiosResponse, isAxiosError } from 'axios';
import { parse as parseContentDisposition } from 'content-disposition';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Request options for a route that returns a file. An export may outlast the default timeout. */
export const DOWNLOAD_OPTIONS = { responseType: 'blob', timeout: 300_000 } as const;

export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** With `responseType: 'blob'`, axios delivers a JSON error body as a Blob too. */
async function rethrowWithParsedBody(error: unknown): Promise<never> {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (response?.data instanceof Blob && response.data.type === 'application/json') {
    response.data = JSON.parse(await response.data.text());
  }
  throw error;
}

/** Save the response of a `request` made with `DOWNLOAD_OPTIONS` under the server's file name. */
export async function downloadFile(request: Promise<AxiosResponse<unknown>>): Promise<void> {
  const { data, headers } = await request.catch(rethrowWithParsedBody);
  if (!(data instanceof Blob)) {
    throw new TypeError(`request must use DOWNLOAD_OPTIONS, got data of type ${typeof data}`);
  }
  saveFile(data, parseContentDisposition(headers['content-disposition']).parameters.filename);
}
