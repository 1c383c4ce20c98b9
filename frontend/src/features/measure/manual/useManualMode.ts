import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import type { Point } from '@/utils/geometry';

import { BOULE_DIAMETER_MM, MAX_BOULE_COUNT } from '../geometry/constants';
import type { Circle, PhotoSize } from '../geometry/types';
import type { StageEditing, StageTap } from '../overlay/useStageGestures';
import { computeDistance } from '../overlay/viewTransform';
import {
  addCircle,
  clampCircle,
  estimateRadiusPx,
  getCircle,
  removeCircle,
  replaceCircle,
} from '../scene/editScene';
import type { CircleId, CircleKind, Scene } from '../scene/types';
import type { SceneHistory } from '../scene/useSceneHistory';
import { useDetector } from '../useDetector';
import { applySnap } from './applySnap';

export interface ManualMode extends StageEditing {
  /** What the next tap on the photo places. */
  tool: CircleKind | null;
  canAddBoule: boolean;
  selectCircle(id: CircleId | null): void;
  toggleTool(tool: CircleKind): void;
  handleTap(tap: StageTap): void;
  /** Moves or resizes the selected circle by the given lengths on the ground. */
  nudgeSelection(offsetMm: Circle): void;
  removeSelection(): void;
  undoEdit(): void;
}

function findMissingKind(scene: Scene): CircleKind | null {
  if (!scene.jack) return 'jack';
  return scene.boules.length === 0 ? 'boule' : null;
}

export function useManualMode(
  history: SceneHistory,
  photoUri: string | null,
  photoSize: PhotoSize,
): ManualMode {
  const { scene } = history;
  const detector = useDetector();
  const [selectedId, setSelectedId] = useState<CircleId | null>(null);
  const [chosenTool, setChosenTool] = useState<CircleKind | null>(null);
  const tool = chosenTool ?? (selectedId === null ? findMissingKind(scene) : null);

  function selectCircle(id: CircleId | null): void {
    setSelectedId(id);
    setChosenTool(null);
  }

  function snapAddedCircle(added: Circle): void {
    if (!photoUri) return;
    detector.snapCircle(photoUri, added).then(
      (snapped) => snapped && history.amendEdit((current) => applySnap(current, added, snapped)),
      // The circle stays where the user put it.
      (error: unknown) => console.warn('Failed to snap the added circle', error),
    );
  }

  function placeCircle(kind: CircleKind, { x, y }: Point): void {
    const circle = clampCircle({ x, y, r: estimateRadiusPx(scene, kind, photoSize) }, photoSize);
    history.applyEdit((current) => addCircle(current, kind, circle));
    const isComplete = findMissingKind(addCircle(scene, kind, circle)) === null;
    const id = kind === 'jack' ? 'jack' : scene.boules.length;
    // With no selection, the prompt for the missing circle follows.
    selectCircle(isComplete ? id : null);
    snapAddedCircle(circle);
  }

  function handleTap({ circleId, photoPoint }: StageTap): void {
    const circle = circleId === null ? null : getCircle(scene, circleId);
    // Spheres can touch, so with a tool only a tap inside a circle selects it. The jack can be marked again.
    const isInsideCircle = circle !== null && computeDistance(photoPoint, circle) < circle.r;
    if (tool === null || (isInsideCircle && circleId !== tool)) selectCircle(circleId);
    else placeCircle(tool, photoPoint);
  }

  function nudgeSelection(offsetMm: Circle): void {
    if (selectedId === null) return;
    const pxPerMm = (2 * estimateRadiusPx(scene, 'boule', photoSize)) / BOULE_DIAMETER_MM;
    history.applyEdit((current) => {
      const circle = getCircle(current, selectedId);
      if (!circle) return current;
      const nudged = {
        x: circle.x + offsetMm.x * pxPerMm,
        y: circle.y + offsetMm.y * pxPerMm,
        r: circle.r + offsetMm.r * pxPerMm,
      };
      return replaceCircle(current, selectedId, clampCircle(nudged, photoSize));
    });
  }

  return {
    selectedId,
    tool,
    canAddBoule: scene.boules.length < MAX_BOULE_COUNT,
    selectCircle,
    handleTap,
    nudgeSelection,
    toggleTool(nextTool) {
      setSelectedId(null);
      setChosenTool(nextTool === chosenTool ? null : nextTool);
    },
    removeSelection() {
      if (selectedId !== null) history.applyEdit((current) => removeCircle(current, selectedId));
      selectCircle(null);
    },
    undoEdit() {
      history.undoEdit();
      // An undo can shift the boules' indices.
      selectCircle(null);
    },
    onDrag(id, circle) {
      selectCircle(id);
      history.setDraft((current) => replaceCircle(current, id, clampCircle(circle, photoSize)));
    },
    onDrop() {
      history.commitDraft();
      void impactAsync(ImpactFeedbackStyle.Light);
    },
    onDragCancel: history.discardDraft,
  };
}
