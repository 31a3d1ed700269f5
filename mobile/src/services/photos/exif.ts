import { format } from 'date-fns/format';
import piexif from 'piexifjs';

import type { Position } from '../../device/location';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export function removeExif(jpegBase64: string): string {
  return piexif.remove(DATA_URI_PREFIX + jpegBase64).slice(DATA_URI_PREFIX.length);
}

function buildGpsTags(takenAt: Date, position: Position | null): Record<number, unknown> {
  const { GPSIFD, GPSHelper } = piexif;
  const utcTime = [takenAt.getUTCHours(), takenAt.getUTCMinutes(), takenAt.getUTCSeconds()];
  return {
    [GPSIFD.GPSDateStamp]: takenAt.toISOString().slice(0, 10).replaceAll('-', ':'),
    [GPSIFD.GPSTimeStamp]: utcTime.map(value => [value, 1]),
    ...(position && {
      [GPSIFD.GPSLatitudeRef]: position.lat < 0 ? 'S' : 'N',
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(position.lat)),
      [GPSIFD.GPSLongitudeRef]: position.lng < 0 ? 'W' : 'E',
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(position.lng)),
    }),
  };
}

/** Replaces all EXIF data with `takenAt` (local and UTC) and `position`. */
export function replaceExif(jpegBase64: string, takenAt: Date, position: Position | null): string {
  const exifBytes = piexif.dump({
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: format(takenAt, 'yyyy:MM:dd HH:mm:ss') },
    GPS: buildGpsTags(takenAt, position),
  });
  return piexif
    .insert(exifBytes, DATA_URI_PREFIX + removeExif(jpegBase64))
    .slice(DATA_URI_PREFIX.length);
}
