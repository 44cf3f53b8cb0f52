import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useGutter } from '@/components/ui/layout';
import { space } from '@/theme/metrics';

type Props = PropsWithChildren<
  Readonly<{ header?: ReactNode; footer?: ReactNode; testID?: string }> &
    Pick<ScrollViewProps, 'refreshControl'>
>;

/** A screen whose content scrolls between a fixed header and footer, clear of bars and keyboard. */
export function Page({ header, footer, refreshControl, testID, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const paddingBottom = space.xl + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      role="main"
      testID={testID}
      behavior="padding"
      style={[layout.fill, { paddingTop: insets.top }]}
    >
      {header}
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter, paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={{ paddingBottom: insets.bottom }}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.m, paddingTop: space.xs } });
