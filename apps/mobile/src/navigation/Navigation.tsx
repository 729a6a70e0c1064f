import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { MapPane } from '../components/MapPane/MapPane';
import { useStrings } from '../contexts/LanguageContext';
import { useLayout } from '../contexts/LayoutContext';
import { useTheme } from '../contexts/ThemeContext';
import { CrashPage } from '../pages/Crash/CrashPage';
import { linking, stateOfLink } from './linking';

import { Pages } from './Pages';

const PANEL_WIDTH = 420;

export function Navigation() {
  const { appName } = useStrings();
  const { isDark, colors } = useTheme();
  const isMapBeside = useLayout().map === 'beside';
  // After a crash the app starts at the map, and not at the link that may have caused it.
  const [hasCrashed, setHasCrashed] = useState(false);
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [isDark, colors]);
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onReset={() => setHasCrashed(true)}>
      <NavigationContainer
        linking={linking}
        theme={theme}
        initialState={hasCrashed ? stateOfLink({ page: 'map' }) : undefined}
        documentTitle={{
          formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName),
        }}
      >
        <View style={styles.row}>
          <View style={isMapBeside ? [styles.panel, { borderColor: colors.line }] : styles.whole}>
            <Pages />
          </View>
          {isMapBeside && <MapPane />}
        </View>
      </NavigationContainer>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  panel: { width: '50%', maxWidth: PANEL_WIDTH, borderRightWidth: 1 },
});
