import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PhotoErrorCode } from '@/services/imageDecoder/ImageDecoder';

import { DetectionError } from '../detection/DetectionError';
import type { MeasureResultParams } from '../routeParams';
import { useDetector } from '../useDetector';
import { analyseCapture, loadSavedMeasurement, type MeasurementSource } from './loadSource';

export type SourceErrorCode = PhotoErrorCode | 'record_unreadable';

type SourceState =
  | { status: 'loading' }
  | { status: 'ready'; source: MeasurementSource }
  | { status: 'error'; code: SourceErrorCode };

function getPhotoErrorCode(error: unknown): PhotoErrorCode {
  return error instanceof DetectionError && error.code !== 'model_unavailable'
    ? error.code
    : 'photo_unreadable';
}

/** Analyses the capture or reads the saved measurement. Deletes the capture's file on unmount. */
export function useMeasurementSource(params: MeasureResultParams): SourceState {
  const { files } = useServices();
  const detector = useDetector();
  const [state, setState] = useState<SourceState>({ status: 'loading' });

  useEffect(() => {
    const isCapture = 'capture' in params;
    const request = isCapture
      ? analyseCapture(detector, params.capture)
      : loadSavedMeasurement(files, params.measurementId);
    request.then(
      (source) => setState({ status: 'ready', source }),
      (error: unknown) => {
        console.warn('Failed to open the measurement', error);
        setState({ status: 'error', code: isCapture ? getPhotoErrorCode(error) : 'record_unreadable' });
      },
    );
    return () => {
      if (!isCapture) return;
      files
        .deleteTemporaryFile(params.capture.photoUri)
        .catch((error: unknown) => console.warn('Failed to delete the captured photo', error));
    };
  }, [detector, files, params]);

  return state;
}
