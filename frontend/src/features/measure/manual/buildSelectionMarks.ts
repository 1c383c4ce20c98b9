import { colors } from '@/constants/theme';
import type { Size } from '@/utils/geometry';

import type { Circle } from '../geometry/types';
import { addOutline, type Mark } from '../overlay/buildMarks';
import type { Rect } from '../overlay/viewTransform';
import { getHandlePoint } from './dragCircle';

const HALO_GAP_PT = 14;
const HANDLE_RADIUS_PT = 9;

/** The halo and the resize handle of the selected circle, given in viewport points. */
export function buildSelectionMarks(circle: Circle, viewport: Size): Mark[] {
  const handlePoint = getHandlePoint(circle, viewport);
  const haloRadius = circle.r + HALO_GAP_PT;
  const stemStart = { x: circle.x + Math.sign(handlePoint.x - circle.x) * haloRadius, y: circle.y };
  const stroke = { strokeColor: colors.surface, strokeWidth: 2 };
  return [
    ...addOutline({ kind: 'line', from: stemStart, to: handlePoint, ...stroke }),
    ...addOutline({ kind: 'circle', ...circle, r: haloRadius, ...stroke }),
    ...addOutline({
      kind: 'circle',
      ...handlePoint,
      r: HANDLE_RADIUS_PT,
      fillColor: colors.surface,
      ...stroke,
    }),
  ];
}

/** The area of the resize handle, which labels must leave free. */
export function getHandleRect(circle: Circle, viewport: Size): Rect {
  const { x, y } = getHandlePoint(circle, viewport);
  const radius = HANDLE_RADIUS_PT + 3;
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}
