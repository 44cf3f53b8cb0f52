import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/ui/type';
import { space } from '@/theme/metrics';

export function Section({
  title,
  children,
}: PropsWithChildren<Readonly<{ title: string }>>): ReactElement {
  return (
    <View style={styles.section}>
      <Type as="subheading" heading={2}>
        {title}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.s, marginTop: space.m } });
