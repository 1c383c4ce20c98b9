import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Match } from '@/api/matches';
import { useToast } from '@/context/ToastContext';

import { createEndOperation } from './queue/createOperations';
import { useMatchQueue } from './queue/MatchQueueContext';
import { endPointsSchema } from './queue/operations';
import { SIDES } from './rules/scoring';

const measuredEndSchema = z.object({
  team: z.enum(SIDES),
  points: endPointsSchema,
  measurementId: z.string(),
});

export type MeasuredEnd = z.infer<typeof measuredEndSchema>;

/** Adds the end that the measurer has returned in the route's params, once, and clears the param. */
export function useMeasuredEnd(match: Match, measuredEnd: MeasuredEnd | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const queue = useMatchQueue();

  const addMeasuredEnd = useEffectEvent(({ team, points, measurementId }: MeasuredEnd) => {
    navigation.dispatch(CommonActions.setParams({ measuredEnd: undefined }));
    if (match.ends.some((end) => end.measurementId === measurementId)) return;
    if (match.state !== 'playing') return showToast({ tone: 'error', message: t('matches.ends.tooLate') });
    queue?.enqueue([createEndOperation(match, { side: team, points, measurementId })]);
  });

  // A link can put any string in a param. Signed out (after a 401), the end waits for the next sign-in.
  useEffect(() => {
    const { data } = measuredEndSchema.safeParse(measuredEnd);
    if (data && queue) addMeasuredEnd(data);
  }, [measuredEnd, queue]);
}
