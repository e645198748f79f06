import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../theme';

const SetSheetCountContext = createContext(null);

/** Hosts the sheets above `children`. Android has no modal view, so `children` must be hidden from TalkBack here. */
export function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={layoutStyles.fill}
        >
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
