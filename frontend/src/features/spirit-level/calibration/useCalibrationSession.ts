import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';

import { watchAccelerometer } from '../watchAccelerometer';
import type { Calibration, CalibrationError } from './calibration';
import { addSample, INITIAL_SESSION, startReading, type CalibrationSession } from './calibrationSession';

/** The part of the session that is rendered. It does not change with each sample. */
interface CalibrationProgress {
  step: 'first' | 'second';
  isReading: boolean;
  error: CalibrationError | null;
  result: Calibration | null;
}

interface CalibrationControls extends CalibrationProgress {
  takeReading: () => void;
  restart: () => void;
}

function getProgress({
  firstGravity,
  readingSamples,
  error,
  result,
}: CalibrationSession): CalibrationProgress {
  return { step: firstGravity ? 'second' : 'first', isReading: readingSamples !== null, error, result };
}

/** Runs a calibration session on the sensor. `onSensorTimeout` must be stable between renders. */
export function useCalibrationSession(onSensorTimeout: () => void): CalibrationControls {
  const { accelerometer } = useServices();
  const isActive = useIsScreenActive();
  const sessionRef = useRef(INITIAL_SESSION);
  const [progress, setProgress] = useState(getProgress(INITIAL_SESSION));

  const setSession = useCallback((session: CalibrationSession) => {
    const nextProgress = getProgress(session);
    if (!isEqual(nextProgress, getProgress(sessionRef.current))) setProgress(nextProgress);
    sessionRef.current = session;
  }, []);

  useEffect(() => {
    if (!isActive) return;
    const unsubscribe = watchAccelerometer(accelerometer, {
      onSample: (sample) => setSession(addSample(sessionRef.current, sample)),
      onTimeout: onSensorTimeout,
    });
    // The phone may be on another surface by the time the sensor resumes.
    return () => {
      unsubscribe();
      setSession(INITIAL_SESSION);
    };
  }, [accelerometer, isActive, onSensorTimeout, setSession]);

  return {
    ...progress,
    takeReading: () => setSession(startReading(sessionRef.current)),
    restart: () => setSession(INITIAL_SESSION),
  };
}
