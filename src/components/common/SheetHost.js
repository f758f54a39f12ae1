import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetStackContext = createContext(null);

/** Renders sheets above `children`, tab bars included, and hides covered content from screen readers. */
export function SheetHost({ children }) {
  const sheetStack = useState([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Registers the calling sheet while it is mounted, and returns whether another sheet covers it. */
export function useIsSheetCovered() {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
