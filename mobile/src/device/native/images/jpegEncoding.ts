import type { Image } from 'react-native-compressor';

import type { JpegEncodingOptions } from '../../images';

type CompressorOptions = NonNullable<Parameters<typeof Image.compress>[1]>;

export function buildCompressorOptions(
  { maxDimensionPx, quality }: JpegEncodingOptions,
  input: 'base64' | 'uri',
): CompressorOptions {
  return {
    // 'manual' enlarges images that are smaller than the limit.
    compressionMethod: 'auto',
    maxWidth: maxDimensionPx,
    maxHeight: maxDimensionPx,
    quality,
    input,
    output: 'jpg',
    // With 'uri', the compressor returns the source file whenever that is smaller, even if it is
    // rotated, oversized or not a JPEG.
    returnableOutputType: 'base64',
  };
}

/** Android wraps base64 output at 76 characters, which would distort size calculations. */
export function removeLineBreaks(base64: string): string {
  return base64.replace(/\n/g, '');
}
