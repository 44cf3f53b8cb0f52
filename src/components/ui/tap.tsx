import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { TAP_SIZE } from '@/theme/metrics';

export type TapProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TAP_SIZE, minHeight: TAP_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
