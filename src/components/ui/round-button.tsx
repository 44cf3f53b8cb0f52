import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-drawings';
import { Tap, type TapProps } from '@/components/ui/tap';
import { corner } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';

type Props = TapProps & Readonly<{ icon: IconName; label: string; tone?: Tone }>;

export function RoundButton({ icon, label, tone, style, ...rest }: Props): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={22} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: corner.round } });
