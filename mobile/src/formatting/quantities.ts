/** Returns "1 item" or "3 items". `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${(distanceM / 1000).toFixed(1)} km`;
}

export function formatAccuracy(accuracyM: number): string {
  return `±${formatDistance(Math.ceil(accuracyM))}`;
}
