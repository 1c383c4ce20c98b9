import { intersectsBounds } from './bounds';
import type { Bounds } from './types';

/** Where names are legible, in screen points. */
export interface LabelArea {
  visibleBounds: Bounds;
  /** A control that is drawn over the map. */
  coveredBounds?: Bounds;
}

/** Whether a name's screen rectangle is whole: inside the area, and clear of its control. */
export function isLabelLegible(label: Bounds, { visibleBounds, coveredBounds }: LabelArea): boolean {
  'worklet';
  return (
    label.left >= visibleBounds.left &&
    label.top >= visibleBounds.top &&
    label.right <= visibleBounds.right &&
    label.bottom <= visibleBounds.bottom &&
    !(coveredBounds && intersectsBounds(label, coveredBounds))
  );
}
