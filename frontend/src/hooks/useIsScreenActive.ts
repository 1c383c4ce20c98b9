import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the screen is focused and the app is visible. iOS's `inactive` state still shows the app. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppVisible = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  return isFocused && isAppVisible;
}
