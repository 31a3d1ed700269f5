/** Returns the response body. Rejects unless the response is a successful image. */
export async function fetchImage(url: string, headers: Record<string, string> = {}): Promise<Blob> {
  const response = await fetch(url, { headers });
  const contentType = response.headers.get('content-type');
  if (!response.ok || !contentType?.startsWith('image/')) {
    throw new Error(`Expected an image from ${url}, got ${response.status} ${contentType}`);
  }
  return response.blob();
}
