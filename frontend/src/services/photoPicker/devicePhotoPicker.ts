import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { PhotoPicker } from './PhotoPicker';

/** Below 1, Android re-encodes the photo as JPEG. */
const JPEG_QUALITY = 0.8;

export const devicePhotoPicker: PhotoPicker = {
  // The system picker runs outside the app, so it needs no permission.
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      quality: JPEG_QUALITY,
      // iOS otherwise returns HEIC, which the server refuses.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri, mimeType }) => ({
      uri,
      // React Native's FormData streams a file from this descriptor, in place of a Blob.
      file: { uri, name: 'photo', type: mimeType ?? 'image/jpeg' } as unknown as Blob,
    }));
  },
};
