import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker/PhotoPicker';

/** In a browser, expo-image-picker opens a file dialog and returns File objects. */
export const standInPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
    return (assets ?? []).slice(0, maxCount).flatMap(({ uri, file }) => (file ? [{ uri, file }] : []));
  },
};
