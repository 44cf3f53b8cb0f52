import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useGutter } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import { COLUMN_WIDTH, corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = PropsWithChildren<Readonly<{ title: string; onClose: () => void }>>;

export function Sheet({ title, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useGutter();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[layout.fill, { backgroundColor: palette.veil }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[layout.fill, { minHeight: insets.top + space.xl }]}
        />
        <View style={[styles.sheet, { backgroundColor: palette.card }]}>
          <View style={[layout.row, styles.header, { paddingLeft: paddingHorizontal }]}>
            <Type as="subheading" heading={1} style={layout.fill}>
              {title}
            </Type>
            <RoundButton icon="close" label={copy.actions.close} onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingHorizontal, paddingBottom: insets.bottom + space.xl },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  header: { paddingTop: space.m, paddingBottom: space.xs, paddingRight: space.m },
  content: { gap: space.l },
});
