import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import noop from 'lodash/noop';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Draws sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the native screens would move to another parent each time that a sheet opens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}
