import type { Point } from '@/utils/geometry';

import { createBounds } from './bounds';
import type { Bounds, MapPin } from './types';

/** Height of a pin's touch target, whose bottom edge is the pin's position. */
export const PIN_HEIGHT_PT = 46;
export const PIN_FONT_SIZE_PT = 15;
export const MARKER_TARGET_SIZE_PT = 44;
/** The invisible margin of a marker's touch target. */
export const MARKER_PADDING_PT = 10;
/** Width of a pin's icon, padding and outline. */
const PIN_CHROME_WIDTH_PT = 44;
const MAX_PIN_WIDTH_PT = 150;
/** Room for the count badge, which overhangs the pin's corner. */
const PIN_BADGE_OVERHANG_PT = 8;

const NARROW_CHARACTERS = new Set("fijlrtI .,:'’-îï");
const WIDE_CHARACTERS = new Set('mwMWœ');

/** Estimates the width of bold Nunito text, since layout runs before any text is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.has(character)) widthEm += 0.38;
    else if (WIDE_CHARACTERS.has(character)) widthEm += 0.98;
    else widthEm += character === character.toLowerCase() ? 0.6 : 0.72;
  }
  return Math.ceil(widthEm * fontSize);
}

export function computePinWidth(label: string): number {
  return Math.min(PIN_CHROME_WIDTH_PT + estimateTextWidth(label, PIN_FONT_SIZE_PT), MAX_PIN_WIDTH_PT);
}

export function computePinFootprint(anchor: Point, pin: MapPin): Bounds {
  const halfWidth = computePinWidth(pin.label) / 2;
  return {
    left: anchor.x - halfWidth,
    top: anchor.y - PIN_HEIGHT_PT - PIN_BADGE_OVERHANG_PT,
    right: anchor.x + halfWidth + PIN_BADGE_OVERHANG_PT,
    bottom: anchor.y,
  };
}

export function computeMarkerFootprint(anchor: Point): Bounds {
  return createBounds(anchor, MARKER_TARGET_SIZE_PT, MARKER_TARGET_SIZE_PT);
}
