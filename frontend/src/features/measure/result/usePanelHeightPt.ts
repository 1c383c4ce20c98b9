import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useBottomPaddingPt } from '@/components/Screen';

const MAX_HEIGHT_RATIO = 0.5;
const SUMMARY_AND_BUTTONS_HEIGHT_PT = 184;
const ROW_HEIGHT_PT = 49;
/** A short list leaves room for a caveat. */
const MIN_ROW_COUNT = 3;

/** Depends on the number of boules only, so the photo stays still while the verdict's text changes. */
export function usePanelHeightPt(bouleCount: number): number {
  const frame = useSafeAreaFrame();
  const bottomPaddingPt = useBottomPaddingPt();
  const listHeightPt = Math.max(bouleCount, MIN_ROW_COUNT) * ROW_HEIGHT_PT;
  return Math.min(
    frame.height * MAX_HEIGHT_RATIO,
    SUMMARY_AND_BUTTONS_HEIGHT_PT + listHeightPt + bottomPaddingPt,
  );
}
