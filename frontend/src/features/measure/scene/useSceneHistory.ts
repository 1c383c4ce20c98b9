import { useMemo, useState } from 'react';

import type { Scene } from './types';

interface HistoryState {
  past: Scene[];
  present: Scene;
  /** The scene of a drag in progress. It becomes one undo step when the drag ends. */
  draft: Scene | null;
}

type SceneEdit = (scene: Scene) => Scene;

export interface SceneHistory {
  scene: Scene;
  canUndo: boolean;
  applyEdit(edit: SceneEdit): void;
  /** Changes the present scene without adding an undo step. */
  amendEdit(edit: SceneEdit): void;
  /** Shows `edit` applied to the present scene, in place of the previous draft. */
  setDraft(edit: SceneEdit): void;
  commitDraft(): void;
  discardDraft(): void;
  undoEdit(): void;
}

function pushScene({ past, present }: HistoryState, scene: Scene): HistoryState {
  return { past: [...past, present], present: scene, draft: null };
}

export function useSceneHistory(initialScene: Scene): SceneHistory {
  const [state, setState] = useState<HistoryState>({ past: [], present: initialScene, draft: null });
  const actions = useMemo<Omit<SceneHistory, 'scene' | 'canUndo'>>(
    () => ({
      applyEdit: (edit) => setState((current) => pushScene(current, edit(current.present))),
      amendEdit: (edit) => setState((current) => ({ ...current, present: edit(current.present) })),
      setDraft: (edit) => setState((current) => ({ ...current, draft: edit(current.present) })),
      commitDraft: () => setState((current) => (current.draft ? pushScene(current, current.draft) : current)),
      discardDraft: () => setState((current) => ({ ...current, draft: null })),
      undoEdit: () =>
        setState(({ past, present }) => ({
          past: past.slice(0, -1),
          present: past.at(-1) ?? present,
          draft: null,
        })),
    }),
    [],
  );
  return { scene: state.draft ?? state.present, canUndo: state.past.length > 0, ...actions };
}
