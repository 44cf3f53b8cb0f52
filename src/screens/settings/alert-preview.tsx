import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ label: string; title: string; body: string }>;

export function AlertPreview({ label, title, body }: Props): ReactElement {
  return (
    <View accessible style={[styles.preview, { backgroundColor: usePalette().accentWash }]}>
      <View style={layout.tightRow}>
        <Icon name="bell" size={16} tone="accent" />
        <Type as="kicker" tone="accent" style={layout.shrink}>
          {label}
        </Type>
      </View>
      <Type as="smallStrong">{title}</Type>
      <Type as="small">{body}</Type>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2, padding: space.m, borderRadius: corner.field },
});
