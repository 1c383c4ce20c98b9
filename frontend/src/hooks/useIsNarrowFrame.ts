import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH_PT = 360;

/** True on the smallest phones, where decoration is omitted to fit the text. */
export function useIsNarrowFrame(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH_PT;
}
