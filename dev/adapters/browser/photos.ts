import type { JpegEncodingOptions } from '@beatline/mobile/src/device/images';

import containersUrl from '../../demo/photos/containers.svg';
import fenceUrl from '../../demo/photos/fence.svg';
import floodlightUrl from '../../demo/photos/floodlight.svg';
import spillUrl from '../../demo/photos/spill.svg';

export { default as PORTRAIT_URL } from '../../demo/photos/portrait.svg';

const SCENE_URLS = [fenceUrl, containersUrl, spillUrl, floodlightUrl];

/** `index` wraps around. */
export function getSceneUrl(index: number): string {
  return SCENE_URLS[index % SCENE_URLS.length] ?? fenceUrl;
}

export async function renderJpegDataUrl(
  imageUrl: string,
  { maxDimensionPx, quality }: JpegEncodingOptions = { maxDimensionPx: Infinity, quality: 0.92 },
): Promise<string> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const scale = Math.min(1, maxDimensionPx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality);
}
