import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { MatchContext } from '../routeParams';
import type { EndScore } from './MeasuredEndSheet';
import type { MeasurementSaver } from './useSaveMeasurement';

interface LeaveGuardOptions {
  saver: MeasurementSaver;
  isManualMode: boolean;
  /** When set, going back calls it and stays on the screen. */
  onBackInside: (() => void) | null;
}

export interface LeaveGuard {
  /** True while the user is asked about unsaved edits. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Leaves without confirmation. */
  returnToMatch(match: MatchContext, measuredEnd: EndScore & { measurementId: string }): void;
}

export function useLeaveGuard({ saver, isManualMode, onBackInside }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null);

  const isGuarded = onBackInside !== null || saver.hasUnsavedEdits || saver.isSaving;
  usePreventRemove(isGuarded && allowedAction === null, ({ data }) => {
    // Leaving deletes the captured photo, which a save in progress is copying.
    if (saver.isSaving) return;
    if (onBackInside) onBackInside();
    else setBlockedAction(data.action);
  });

  // Dispatched from an effect, once the render has disabled the guard.
  useEffect(() => {
    if (allowedAction) navigation.dispatch(allowedAction);
  }, [navigation, allowedAction]);

  // On iOS, the swipe from the left edge would take over the drag of a circle near that edge.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isManualMode }), [navigation, isManualMode]);

  return {
    isAsking: blockedAction !== null && allowedAction === null,
    confirmLeave: () => setAllowedAction(blockedAction),
    cancelLeave: () => setBlockedAction(null),
    returnToMatch: ({ gameId, matchId }, measuredEnd) => {
      const params: ReactNavigation.RootParamList['Match'] = { gameId, matchId, measuredEnd };
      setAllowedAction(StackActions.popTo('Match', params));
    },
  };
}
