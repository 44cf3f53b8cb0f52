import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '@/components/ui/button';
import { copy } from '@/localization/copy';
import { corner, space } from '@/theme/metrics';

type Props = Readonly<{ onDelete: () => void; children: (isSwiped: boolean) => ReactElement }>;

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <Button
            label={copy.places.delete}
            look="danger"
            aria-hidden={!isSwiped}
            tabIndex={-1}
            onPress={onDelete}
            style={styles.action}
          />
        )}
      >
        {children(isSwiped)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { borderRadius: corner.card, overflow: 'hidden' },
  action: { marginLeft: space.s, paddingHorizontal: space.xl, borderRadius: corner.card },
});
