import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/geometry';

/** Returns a view's size, null until its first layout, and its `onLayout` handler. */
export function useViewportSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
