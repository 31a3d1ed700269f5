import type { JpegEncodingOptions } from '../../device/images';

export interface PhotoLimits {
  maxSizeBytes: number;
  /** Tried in order. */
  encodings: JpegEncodingOptions[];
}

export const SELFIE_LIMITS: PhotoLimits = {
  maxSizeBytes: 400_000,
  encodings: [
    { maxDimensionPx: 1280, quality: 0.7 },
    { maxDimensionPx: 1280, quality: 0.5 },
    { maxDimensionPx: 960, quality: 0.5 },
    { maxDimensionPx: 640, quality: 0.4 },
  ],
};

export const INCIDENT_PHOTO_LIMITS: PhotoLimits = {
  maxSizeBytes: 2_000_000,
  encodings: [
    { maxDimensionPx: 2048, quality: 0.8 },
    { maxDimensionPx: 2048, quality: 0.6 },
    { maxDimensionPx: 1280, quality: 0.6 },
  ],
};

/** The encoder has no size target, so this returns the first result that is small enough. */
export async function encodeWithinLimits(
  encodeBase64: (options: JpegEncodingOptions) => Promise<string>,
  { maxSizeBytes, encodings }: PhotoLimits,
): Promise<string> {
  for (const options of encodings) {
    const base64 = await encodeBase64(options);
    if ((base64.length * 3) / 4 <= maxSizeBytes) {
      return base64;
    }
  }
  throw new Error(`No encoding of the photo is within maxSizeBytes (${maxSizeBytes})`);
}
