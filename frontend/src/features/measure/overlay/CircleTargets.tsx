import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeCircle } from '../scene/describeResult';
import { listCircles } from '../scene/editScene';
import { isCircleVisible, type OverlayInput } from './layoutLabels';
import type { StageTap } from './useStageGestures';
import { projectCircle } from './viewTransform';

const MIN_RADIUS_PT = 22;
const ACTIONS = [{ name: 'activate' }];

/** One invisible element per circle, for screen readers. Touches go to the stage's gestures. */
export function CircleTargets({
  overlay: { scene, result, view, viewport },
  onTap,
}: {
  overlay: OverlayInput;
  onTap: (tap: StageTap) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {listCircles(scene).map(({ id, circle }) => {
        const projected = projectCircle(circle, view);
        if (!isCircleVisible(projected, viewport)) return null;
        const radius = Math.max(projected.r, MIN_RADIUS_PT);
        return (
          <View
            key={id}
            accessible
            role="button"
            aria-label={describeCircle(t, result, id)}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={() => onTap({ circleId: id, photoPoint: circle })}
            style={{
              position: 'absolute',
              left: projected.x - radius,
              top: projected.y - radius,
              width: 2 * radius,
              height: 2 * radius,
            }}
          />
        );
      })}
    </>
  );
}
