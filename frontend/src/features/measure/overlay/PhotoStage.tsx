import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/utils/geometry';

import type { Circle, PhotoSize } from '../geometry/types';
import { buildSelectionMarks, getHandleRect } from '../manual/buildSelectionMarks';
import { Loupe } from '../manual/Loupe';
import { placeLoupe } from '../manual/placeLoupe';
import { getZoomButtonsRect, ZoomButtons } from '../manual/ZoomButtons';
import { getCircle } from '../scene/editScene';
import type { SceneResult } from '../scene/measureScene';
import type { Scene } from '../scene/types';
import { buildMarks } from './buildMarks';
import { CircleTargets } from './CircleTargets';
import { LabelView } from './LabelView';
import { layoutLabels } from './layoutLabels';
import { MarkLayer } from './MarkLayer';
import { PhotoImage } from './PhotoImage';
import { StageLayers } from './StageLayers';
import { getPromptRect, StagePrompt } from './StagePrompt';
import { useStageGestures, type StageEditing, type StageTap } from './useStageGestures';
import { useStageView } from './useStageView';
import {
  anchorView,
  coverViewport,
  frameCircles,
  getCenter,
  projectCircle,
  unprojectPoint,
} from './viewTransform';

const IDENTITY_VIEW = { scale: 1, offsetX: 0, offsetY: 0 };

interface PhotoStageProps {
  viewport: Size;
  /** Null when the photo is lost; the circles are then drawn alone. */
  photoUri: string | null;
  photoSize: PhotoSize;
  scene: Scene;
  result: SceneResult | null;
  /** The view moves to these circles each time that they change. With none, it shows the whole photo. */
  framedCircles: readonly Circle[];
  /** Set in Manual mode. */
  editing?: StageEditing;
  prompt: string | null;
  onTap: (tap: StageTap) => void;
  onPhotoError: () => void;
}

/** The zoomable photo, with its circles, lines and distance labels. */
export function PhotoStage(props: PhotoStageProps): ReactElement {
  const {
    viewport,
    photoUri,
    photoSize,
    scene,
    result,
    framedCircles,
    editing,
    prompt,
    onTap,
    onPhotoError,
  } = props;
  const { t } = useTranslation();
  const stageView = useStageView(
    coverViewport(photoSize, viewport),
    frameCircles(framedCircles, photoSize, viewport),
  );
  const { gesture, fingerPoint } = useStageGestures({
    scene,
    photoSize,
    viewport,
    stageView,
    editing,
    onTap,
  });

  const { view } = stageView;
  const selected = editing && editing.selectedId !== null ? getCircle(scene, editing.selectedId) : null;
  const projectedSelection = selected && projectCircle(selected, view);
  const loupeRect = projectedSelection && placeLoupe(fingerPoint ?? projectedSelection, viewport);
  const reservedRects = compact([
    loupeRect,
    projectedSelection && getHandleRect(projectedSelection, viewport),
    editing && getZoomButtonsRect(viewport),
    prompt && getPromptRect(viewport),
  ]);
  const overlay = { scene, result, view, viewport };
  const labels = layoutLabels(t, overlay, reservedRects);
  const selectionMarks = projectedSelection ? buildSelectionMarks(projectedSelection, viewport) : [];

  function zoomView(factor: number): void {
    const viewportPoint = getCenter(viewport);
    const photoPoint = selected ?? unprojectPoint(viewportPoint, view);
    stageView.animateView(
      anchorView({ photoPoint, viewportPoint, scale: view.scale * factor }, photoSize, viewport),
    );
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1 }}>
          <StageLayers
            stageView={stageView}
            photo={
              photoUri && (
                <PhotoImage
                  uri={photoUri}
                  photoSize={photoSize}
                  view={IDENTITY_VIEW}
                  onError={onPhotoError}
                />
              )
            }
          >
            <MarkLayer marks={[...buildMarks(overlay, labels), ...selectionMarks]} size={viewport} />
            {labels.map((label) => (
              <LabelView key={label.bouleIndex} label={label} />
            ))}
          </StageLayers>
          <CircleTargets overlay={overlay} onTap={onTap} />
          {photoUri && selected && loupeRect ? (
            <View
              style={{ position: 'absolute', left: loupeRect.x, top: loupeRect.y, pointerEvents: 'none' }}
            >
              <Loupe
                photoUri={photoUri}
                photoSize={photoSize}
                circle={selected}
                diameterPt={loupeRect.width}
              />
            </View>
          ) : null}
        </View>
      </GestureDetector>
      {prompt ? <StagePrompt message={prompt} /> : null}
      {editing && <ZoomButtons viewport={viewport} onZoom={zoomView} />}
    </>
  );
}
