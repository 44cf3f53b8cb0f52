import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { twoDigits } from '@/localization/format';
import { space } from '@/theme/metrics';

import { useObserved } from '../observable';
import { alertTray } from '../stand-ins/alerts';

/** Stands in for the system's notification banner. */
export function AlertPopup(): ReactElement | null {
  const { shown, onTap } = useObserved(alertTray);
  if (!shown) return null;
  const dismiss = (): void => alertTray.set({ shown: undefined });
  return (
    <Card role="alert" testID="notification" style={[layout.row, styles.popup]}>
      <Tap
        style={layout.fill}
        onPress={() => {
          dismiss();
          onTap?.(shown);
        }}
      >
        <Type as="kicker" tone="accent">
          Coatcheck · {twoDigits(shown.hour)}:{twoDigits(shown.minute)}
        </Type>
        <Type as="smallStrong">{shown.title}</Type>
        <Type as="small">{shown.body}</Type>
      </Tap>
      <RoundButton icon="close" label="Dismiss" onPress={dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  popup: {
    position: 'absolute',
    top: space.xxl,
    left: space.s,
    right: space.s,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.3)',
  },
});
