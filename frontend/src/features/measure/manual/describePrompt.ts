import type { TFunction } from 'i18next';

import type { Prompt } from '../overlay/StagePrompt';
import type { CircleKind, Scene } from '../scene/types';

/** Tells the user what to tap while `tool` is active, and why when that circle is missing. */
export function describePrompt(
  t: TFunction,
  tool: CircleKind,
  scene: Scene,
  isModelUnavailable: boolean,
): Prompt {
  const icon = 'pointer';
  if (tool === 'boule') {
    return {
      icon,
      message: t(scene.boules.length > 0 ? 'measure.prompts.boule' : 'measure.prompts.noBoule'),
    };
  }
  if (scene.jack) return { icon, message: t('measure.prompts.jack') };
  return { icon, message: t(isModelUnavailable ? 'measure.prompts.noModel' : 'measure.prompts.noJack') };
}
