import type { Point, Size } from '@/utils/geometry';

import type { Rect } from '../overlay/viewTransform';

const LOUPE_DIAMETER_PT = 112;
const MARGIN_PT = 8;
/** A finger, and the circle beside it, hide about this much above the touch point. */
const FINGER_CLEARANCE_PT = 56;

/** The top-left corner, or the top-right one while the finger is near the left. */
export function placeLoupe(fingerPoint: Point, viewport: Size): Rect {
  const isFingerNearLeftCorner =
    fingerPoint.x < viewport.width / 2 && fingerPoint.y < MARGIN_PT + LOUPE_DIAMETER_PT + FINGER_CLEARANCE_PT;
  return {
    x: isFingerNearLeftCorner ? viewport.width - LOUPE_DIAMETER_PT - MARGIN_PT : MARGIN_PT,
    y: MARGIN_PT,
    width: LOUPE_DIAMETER_PT,
    height: LOUPE_DIAMETER_PT,
  };
}
