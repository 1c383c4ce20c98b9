import type { TFunction } from 'i18next';

import type { CircleKind, Scene } from '../scene/types';

/** Tells the user what to tap while `tool` is active, and why when that circle is missing. */
export function describePrompt(
  t: TFunction,
  tool: CircleKind,
  scene: Scene,
  isModelUnavailable: boolean,
): string {
  if (tool === 'boule')
    return t(scene.boules.length > 0 ? 'measure.prompts.boule' : 'measure.prompts.noBoule');
  if (scene.jack) return t('measure.prompts.jack');
  return t(isModelUnavailable ? 'measure.prompts.noModel' : 'measure.prompts.noJack');
}
