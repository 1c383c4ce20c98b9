import compact from 'lodash/compact';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import type { Circle, TeamId } from '../geometry/types';
import { describePrompt } from '../manual/describePrompt';
import { ManualPanel } from '../manual/ManualPanel';
import { useManualMode } from '../manual/useManualMode';
import { PhotoStage } from '../overlay/PhotoStage';
import { StageFrame } from '../overlay/StageFrame';
import type { MatchContext } from '../routeParams';
import { assignTeam, confirmCircle, getCircle } from '../scene/editScene';
import { measureScene } from '../scene/measureScene';
import type { CircleId, Scene } from '../scene/types';
import { useSceneHistory } from '../scene/useSceneHistory';
import { ShareButton } from '../share/ShareButton';
import type { MeasurementSource } from './loadSource';
import { MeasuredEndSheet } from './MeasuredEndSheet';
import { ResultActions } from './ResultActions';
import { ResultPanel } from './ResultPanel';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaveMeasurement } from './useSaveMeasurement';

interface MeasurementEditorProps {
  source: MeasurementSource;
  matchContext?: MatchContext;
}

function listFramedCircles(scene: Scene, focusedId: CircleId | null): Circle[] {
  return compact([scene.jack, ...(focusedId === null ? scene.boules : [getCircle(scene, focusedId)])]);
}

/** The Result and Manual modes. They share one photo stage, so the switch is a zoom and not a new screen. */
export function MeasurementEditor({ source, matchContext }: MeasurementEditorProps): ReactElement {
  const { t } = useTranslation();
  const { photoSize } = source;
  const [photoUri, setPhotoUri] = useState(source.photoUri);
  const history = useSceneHistory(source.scene);
  const { scene } = history;
  const result = useMemo(() => measureScene(scene, source), [scene, source]);
  const manualMode = useManualMode(history, photoUri, photoSize);
  const saver = useSaveMeasurement(source, scene);
  const [focusedId, setFocusedId] = useState<CircleId | null>(null);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);

  // Null in Result mode. Manual mode keeps the frame that it opened with, so edits do not move the view.
  const [manualFrame, setManualFrame] = useState<Circle[] | null>(result ? null : []);
  const isManualMode = manualFrame !== null;
  const leaveGuard = useLeaveGuard({
    saver,
    isManualMode,
    onBackInside: isManualMode && result ? closeManualMode : null,
  });

  function openManualMode(): void {
    const id = result?.circleToCheck ?? focusedId;
    manualMode.selectCircle(id);
    setManualFrame(listFramedCircles(scene, id));
  }

  function closeManualMode(): void {
    setFocusedId(null);
    setManualFrame(null);
  }

  function toggleFocus(id: CircleId | null): void {
    setFocusedId(id === focusedId ? null : id);
  }

  function handleAssignTeam(bouleIndex: number, team: TeamId | null): void {
    history.applyEdit((current) => assignTeam(current, bouleIndex, team));
  }

  const prompt = manualMode.tool && describePrompt(t, manualMode.tool, scene, source.isModelUnavailable);
  const header = isManualMode ? (
    <ScreenHeader title={t('measure.manual.title')}>
      <IconButton
        icon="undo-2"
        accessibilityLabel={t('measure.manual.undo')}
        isDisabled={!history.canUndo}
        onPress={manualMode.undoEdit}
      />
    </ScreenHeader>
  ) : (
    <ScreenHeader title={t('measure.title')}>
      {photoUri && result?.circleToCheck === null ? (
        <ShareButton content={{ photoUri, photoSize, scene, result, createdAt: source.createdAt }} />
      ) : null}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <StageFrame photoUri={photoUri}>
        {(viewport) => (
          <PhotoStage
            viewport={viewport}
            photoUri={photoUri}
            photoSize={photoSize}
            scene={scene}
            result={result}
            framedCircles={manualFrame ?? listFramedCircles(scene, focusedId)}
            editing={isManualMode ? manualMode : undefined}
            prompt={isManualMode ? prompt : null}
            onTap={isManualMode ? manualMode.handleTap : ({ circleId }) => toggleFocus(circleId)}
            onPhotoError={() => setPhotoUri(null)}
          />
        )}
      </StageFrame>
      {isManualMode || !result ? (
        <ManualPanel
          manualMode={manualMode}
          result={result}
          onAssignTeam={handleAssignTeam}
          onDone={closeManualMode}
        />
      ) : (
        <ResultPanel
          scene={scene}
          result={result}
          photoUri={photoUri}
          photoSize={photoSize}
          teamNames={matchContext?.teamNames}
          focusedId={focusedId}
          onToggleFocus={toggleFocus}
          onAssignTeam={handleAssignTeam}
        >
          <ResultActions
            circleToCheck={result.circleToCheck}
            saver={saver}
            onAdjust={openManualMode}
            onConfirmCircle={(id) => history.applyEdit((current) => confirmCircle(current, id))}
            onAddEnd={matchContext && (() => setIsEndSheetOpen(true))}
          />
        </ResultPanel>
      )}
      {leaveGuard.isAsking && (
        <UnsavedChangesSheet
          saver={saver}
          canSave={result !== null}
          onLeave={leaveGuard.confirmLeave}
          onClose={leaveGuard.cancelLeave}
        />
      )}
      {isEndSheetOpen && matchContext && (
        <MeasuredEndSheet
          teamNames={matchContext.teamNames}
          measuredPoints={result?.verdict.points ?? null}
          saver={saver}
          onSubmit={(score) => {
            setIsEndSheetOpen(false);
            leaveGuard.returnToMatch(matchContext, { ...score, measurementId: source.id });
          }}
          onClose={() => setIsEndSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
