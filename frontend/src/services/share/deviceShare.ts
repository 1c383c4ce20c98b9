import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share as NativeShare } from 'react-native';

import type { Share } from './Share';

const SHARED_IMAGE_NAME = 'pitchoun.jpg';

export const deviceShare: Share = {
  async shareLink({ message }) {
    await NativeShare.share({ message });
  },

  // On Android the receiving app can read the file after shareAsync resolves, so the file stays in the
  // cache directory until the next share overwrites it.
  async shareImage({ jpegBytes }) {
    const file = new File(Paths.cache, SHARED_IMAGE_NAME);
    file.write(jpegBytes);
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
