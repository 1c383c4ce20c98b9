import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import type { PhotoSize } from '../geometry/types';
import type { ViewTransform } from './viewTransform';

/** expo-image decodes at the size of its view. This bounds the bitmap to 20 MB, whatever the photo's size. */
const MAX_DECODED_SIDE_PX = 2600;

interface PhotoImageProps {
  uri: string;
  photoSize: PhotoSize;
  view: ViewTransform;
  onError?: () => void;
}

/** Every instance has the same layout size, so all of them share one bitmap in the memory cache. */
export function PhotoImage({ uri, photoSize, view, onError }: PhotoImageProps): ReactElement {
  const sidePt = Math.round(MAX_DECODED_SIDE_PX / PixelRatio.get());
  const longSidePx = Math.max(photoSize.width, photoSize.height);
  return (
    <View
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        transformOrigin: 'top left',
        transform: [
          { translateX: view.offsetX - ((longSidePx - photoSize.width) / 2) * view.scale },
          { translateY: view.offsetY - ((longSidePx - photoSize.height) / 2) * view.scale },
          { scale: (longSidePx * view.scale) / sidePt },
        ],
      }}
    >
      <Image
        testID="photo"
        source={{ uri }}
        accessibilityLabel=""
        contentFit="contain"
        cachePolicy="memory"
        enforceEarlyResizing
        onError={onError}
        style={{ width: sidePt, height: sidePt }}
      />
    </View>
  );
}
