import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalizer } from '@/state/appContext';
import { usePalette } from '@/theme/usePalette';

import { DevPanel } from './DevPanel';
import { useTestApi } from './useTestApi';

/** Wider than a tablet, so that phone and tablet windows show only the app. */
const SIDE_PANEL_MIN_WIDTH = 1100;

/** Puts the dev panel beside the app in a wide window. Alt+D toggles it at any width. */
export function DevFrame({ children }: PropsWithChildren) {
  const palette = usePalette();
  const { language } = useLocalizer();
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WIDTH;
  const [isToggled, setIsToggled] = useState(false);
  useTestApi();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    function togglePanel(event: KeyboardEvent) {
      if (!event.altKey || event.code !== 'KeyD') return;
      event.preventDefault();
      setIsToggled((wasToggled) => !wasToggled);
    }
    document.addEventListener('keydown', togglePanel, true);
    return () => document.removeEventListener('keydown', togglePanel, true);
  }, []);

  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      <View style={styles.fill}>{children}</View>
      {isWide !== isToggled && (
        <View
          role="complementary"
          aria-label="Dev panel"
          style={[
            isWide ? styles.sidePanel : styles.bottomPanel,
            { backgroundColor: palette.page, borderColor: palette.separator },
          ]}
        >
          <DevPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: 340, borderLeftWidth: 1 },
  bottomPanel: { height: '40%', borderTopWidth: 1 },
});
