import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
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
  Readonly<{
    header?: ReactNode;
    footer?: ReactNode;
    scrollRef?: Ref<ScrollView>;
    testID?: string;
  }> &
    Pick<ScrollViewProps, 'refreshControl'>
>;

/** A screen whose content scrolls between a fixed header and footer, clear of bars and keyboard. */
export function Page(props: Props): ReactElement {
  const { header, footer, refreshControl, scrollRef, testID, children } = props;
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
        ref={scrollRef}
        keyboardDismissMode="interactive"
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
