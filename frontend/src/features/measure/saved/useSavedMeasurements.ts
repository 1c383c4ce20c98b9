import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { listMeasurements } from '../storage/measurementStore';
import type { StoredEntry } from '../storage/storedEntries';

type ListState = { status: 'loading' } | { status: 'error' } | { status: 'ready'; entries: StoredEntry[] };

/** Reads the list each time that the screen gains focus, so that it shows the edits made on the result. */
export function useSavedMeasurements(): { state: ListState; reloadList: () => void } {
  const [state, setState] = useState<ListState>({ status: 'loading' });

  const reloadList = useCallback(() => {
    listMeasurements().then(
      (entries) => setState({ status: 'ready', entries }),
      (error: unknown) => {
        console.warn('Failed to list the saved measurements', error);
        setState({ status: 'error' });
      },
    );
  }, []);
  useFocusEffect(reloadList);

  return { state, reloadList };
}
