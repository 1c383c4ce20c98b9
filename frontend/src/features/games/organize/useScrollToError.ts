import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import type { DraftErrors } from './gameDraft';

/** Returns the ref of the form's scroll view, which returns to the first two inputs when either has an error. */
export function useScrollToError(errors: DraftErrors): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (errors.start ?? errors.field) scrollRef.current?.scrollTo({ y: 0 });
  }, [errors]);
  return scrollRef;
}
