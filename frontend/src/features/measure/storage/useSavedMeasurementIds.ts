import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { listMeasurementIds } from './measurementStore';

/** The ids of the measurements stored on this phone, read again each time that the screen gains focus. */
export function useSavedMeasurementIds(): ReadonlySet<string> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  useFocusEffect(
    useCallback(() => {
      listMeasurementIds().then(
        (storedIds) => setIds(new Set(storedIds)),
        (error: unknown) => console.warn('Failed to list measurement ids', error),
      );
    }, []),
  );
  return ids;
}
