import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/** Registers the calling sheet as open, and returns whether no other sheet covers it. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = useContext(OpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);
  return openSheetIds.at(-1) === sheetId;
}

/**
 * Hosts the sheets of one stack screen, and hides that screen from screen readers while one is open.
 * With a host per screen, the Paywall opens above a sheet and the sheet is still there afterwards.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const openSheetIdsState = useState<string[]>([]);
  return (
    <OpenSheetIdsContext value={openSheetIdsState}>
      <BottomSheetModalProvider>
        {/* A view that is flattened until it is hidden would detach and reattach the whole screen. */}
        <View
          collapsable={false}
          aria-hidden={openSheetIdsState[0].length > 0}
          style={styles.screen}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetIdsContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
