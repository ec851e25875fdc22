import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPickerAdapter } from './types';

const JPEG_QUALITY = 0.85;

export const devicePhotoPickerAdapter: PhotoPickerAdapter = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
      quality: JPEG_QUALITY,
    });
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => {
      // expo/fetch reads a FormData part with bytes(), which File implements.
      const file = new File(uri);
      return { uri, file, fileName: file.name };
    });
  },
};
