import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibraryAdapter } from '../../images';
import { buildPickerOptions, getPickedUris } from './photoPicker';

export const photoLibraryAdapter: PhotoLibraryAdapter = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary(buildPickerOptions(maxCount));
    return getPickedUris(response, maxCount);
  },
};
