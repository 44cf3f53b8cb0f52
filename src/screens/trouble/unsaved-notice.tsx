import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/notice';
import { copy } from '@/localization/copy';
import { space } from '@/theme/metrics';

export function UnsavedNotice({ onRetry }: Readonly<{ onRetry: () => void }>): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={styles.frame}>
      <Notice icon="warning" {...copy.storage.unsaved} onRetry={onRetry} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ frame: { padding: space.s } });
