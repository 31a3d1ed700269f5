export const SIGNATURE_BYTE_COUNT = 3;

const JPEG_SIGNATURE_BASE64 = '/9j/';
const PNG_SIGNATURE_BASE64 = 'iVBO';

/** Distinguishes an image from another 200 response, such as the page of a captive portal. */
export function isImageSignature(signatureBase64: string): boolean {
  return [JPEG_SIGNATURE_BASE64, PNG_SIGNATURE_BASE64].includes(signatureBase64);
}
