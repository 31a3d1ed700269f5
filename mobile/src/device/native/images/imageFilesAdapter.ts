import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import { v4 as createUuid } from 'uuid';

import type { ImageFilesAdapter } from '../../images';
import { isImageSignature, SIGNATURE_BYTE_COUNT } from './imageSignature';
import { buildCompressorOptions, removeLineBreaks } from './jpegEncoding';

// The system may purge the cache and temporary directories, but never Documents.
const IMAGE_DIRECTORY = `${fs.DocumentDirectoryPath}/images`;

function getFilePath(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

function buildFileUri(fileName: string): string {
  return encodeURI(`file://${getFilePath(fileName)}`);
}

async function deleteIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function downloadImage(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<void> {
  const download = fs.downloadFile({ fromUrl: url, headers, toFile: path, cacheable: false });
  const { statusCode } = await download.promise;
  if (statusCode !== 200) {
    throw new Error(`GET ${url} returned status ${statusCode}`);
  }
  if (!isImageSignature(await fs.read(path, SIGNATURE_BYTE_COUNT, 0, 'base64'))) {
    throw new Error(`GET ${url} returned a body that is neither JPEG nor PNG`);
  }
}

export const imageFilesAdapter: ImageFilesAdapter = {
  async encodeJpeg(sourceUri, options) {
    if (Platform.OS === 'ios') {
      // Given a URI, iOS copies the source's EXIF by encoding again at a fixed quality.
      const sourceBase64 = await fs.readFile(sourceUri, 'base64');
      return ImageCompressor.compress(sourceBase64, buildCompressorOptions(options, 'base64'));
    }
    // Android needs the URI to read the source's orientation.
    const base64 = await ImageCompressor.compress(
      sourceUri,
      buildCompressorOptions(options, 'uri'),
    );
    return removeLineBreaks(base64);
  },

  deleteTemporaryFile: deleteIfExists,

  async writeFile(fileName, base64) {
    await fs.mkdir(IMAGE_DIRECTORY);
    await fs.writeFile(getFilePath(fileName), base64, 'base64');
  },

  deleteFile: fileName => deleteIfExists(getFilePath(fileName)),

  async listFileNames() {
    return (await fs.exists(IMAGE_DIRECTORY)) ? fs.readdir(IMAGE_DIRECTORY) : [];
  },

  async getFileUri(fileName) {
    return (await fs.exists(getFilePath(fileName))) ? buildFileUri(fileName) : null;
  },

  async downloadFile(url, headers, fileName) {
    const temporaryPath = `${fs.CachesDirectoryPath}/${createUuid()}.download`;
    try {
      await downloadImage(url, headers, temporaryPath);
      await fs.mkdir(IMAGE_DIRECTORY);
      // iOS does not move a file over an existing one.
      await deleteIfExists(getFilePath(fileName));
      await fs.moveFile(temporaryPath, getFilePath(fileName));
    } finally {
      await deleteIfExists(temporaryPath);
    }
  },

  async appendFilePart(formData, fieldName, fileName) {
    formData.append(fieldName, { uri: buildFileUri(fileName), name: fileName, type: 'image/jpeg' });
  },
};
