import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { space } from '@/theme/metrics';

const SHOWN_MS = 5_000;

export function Toast({
  text,
  onGone,
}: Readonly<{ text: string; onGone: () => void }>): ReactElement {
  useEffect(() => {
    const timer = setTimeout(onGone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [text, onGone]);

  return (
    <View style={styles.frame}>
      <Notice icon="info" title={text} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: space.s } });
