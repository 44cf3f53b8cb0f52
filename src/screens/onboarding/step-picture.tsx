import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsShort } from '@/components/ui/layout';
import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { Character } from '@/features/advice/presentation/character';
import { space } from '@/theme/metrics';

type Props = PropsWithChildren<Readonly<{ level: OutfitLevel; hasUmbrella?: boolean }>>;

/** Fills the room that a step leaves free. A short phone has none. */
export function StepPicture({ level, hasUmbrella = false, children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const isShort = useIsShort();
  return (
    <View style={styles.picture}>
      {(children || !isShort) && (
        <Character level={level} hasUmbrella={hasUmbrella} height={Math.min(260, height * 0.29)} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
