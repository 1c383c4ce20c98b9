import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/matches';
import { useToast } from '@/context/ToastContext';

import {
  createEndOperation,
  createReplayOperation,
  getMatchTarget,
  type EndInput,
} from './queue/createOperations';
import { useMatchQueue } from './queue/MatchQueueContext';
import type { Operation } from './queue/operations';
import { getSide } from './rules/scoring';
import { listSeries } from './rules/series';

export interface MatchActions {
  addEnd: (end: EndInput) => void;
  undoLastEnd: () => void;
  setTargetScore: (targetScore: number) => void;
  abandon: () => void;
  replay: (kind: 'rematch' | 'tiebreaker') => void;
  openMatch: (matchId: string) => void;
  openNewDraw: () => void;
}

/** The actions of the Match screen. Each one takes effect on screen at once, through the queue. */
export function useMatchActions(match: Match, matches: Match[]): MatchActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const queue = useMatchQueue();
  const isMatchStaleRef = useRef(false);
  useEffect(() => {
    isMatchStaleRef.current = false;
  }, [matches]);

  /** Returns false until the previous operation has rendered, so that a double tap counts once. */
  function enqueueOperation(operation: Operation): boolean {
    if (!queue || isMatchStaleRef.current) return false;
    isMatchStaleRef.current = true;
    queue.enqueue([operation]);
    return true;
  }

  function openMatch(matchId: string): void {
    navigation.dispatch(CommonActions.setParams({ matchId }));
  }

  return {
    openMatch,
    openNewDraw: () => navigation.dispatch(StackActions.replace('Teams', { gameId: match.gameId })),
    addEnd(end) {
      if (enqueueOperation(createEndOperation(match, end))) void impactAsync(ImpactFeedbackStyle.Medium);
    },
    undoLastEnd() {
      const end = match.ends.at(-1);
      if (!end || !enqueueOperation({ type: 'undoEnd', ...getMatchTarget(match), endId: end.id })) return;
      const { number, points, teamId } = end;
      showToast({ message: t('matches.ends.undone', { number, points, side: getSide(match, teamId) }) });
    },
    setTargetScore(targetScore) {
      if (targetScore !== match.targetScore)
        enqueueOperation({ type: 'setTargetScore', ...getMatchTarget(match), targetScore });
    },
    abandon() {
      if (!enqueueOperation({ type: 'abandonMatch', ...getMatchTarget(match) })) return;
      const previousMatch = listSeries(matches, match.seriesId).at(-2);
      if (previousMatch) openMatch(previousMatch.id);
      else navigation.goBack();
    },
    replay(kind) {
      const operation = createReplayOperation(match, kind);
      if (enqueueOperation(operation)) openMatch(operation.matchId);
    },
  };
}
