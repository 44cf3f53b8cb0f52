import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Settings } from '@/features/settings/domain/settings';
import { COLUMN_WIDTH } from '@/theme/metrics';
import { palettes } from '@/theme/palette';
import { SchemeContext } from '@/theme/scheme-context';

type Props = PropsWithChildren<Readonly<{ theme: Settings['theme'] }>>;

export function ThemedColumn({ theme, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { page } = palettes[scheme];

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  // Applies `theme` to native controls, such as picker menus. The web has no `setColorScheme`.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: page }}>
        <View style={styles.column}>{children}</View>
      </SafeAreaProvider>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
