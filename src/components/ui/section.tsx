import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { space } from '@/theme/metrics';

type Props = PropsWithChildren<Readonly<{ title: string; caption?: string }>>;

export function Section({ title, caption, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layout.spread}>
        <Type as="subheading" heading={2}>
          {title}
        </Type>
        {caption ? (
          <Type as="small" tone="inkSoft">
            {caption}
          </Type>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.s, marginTop: space.m } });
