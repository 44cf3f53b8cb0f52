import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { dotted } from '@/localization/format';
import type { AppStore } from '@/store/open-store';
import { palettes } from '@/theme/palette';

import { controls, isLive } from '../controls';
import { followApp } from '../follow-app';
import { useObserved } from '../observable';
import { AlertPopup } from './alert-popup';
import { DevPanel } from './dev-panel';

/** A strip above the app, where a phone has its status bar, which opens the dev panel. */
export function DevFrame({ children }: PropsWithChildren): ReactElement {
  const store = useStore() as AppStore;
  const { isOffline } = useObserved(controls);
  const [isOpen, setIsOpen] = useState(false);

  // A layout effect, so that it runs before the app's first refresh.
  useLayoutEffect(() => followApp(store), [store]);

  const status = isLive ? 'Live weather' : dotted('Sample weather', isOffline && 'Airplane mode');
  return (
    <View style={layout.fill}>
      <View role="complementary" aria-label="Development">
        <Pressable
          testID="dev-panel"
          role="button"
          onPress={() => setIsOpen(true)}
          style={styles.strip}
        >
          <Type as="fine" numberOfLines={1} style={styles.status}>
            {dotted(status, 'Dev panel')}
          </Type>
        </Pressable>
      </View>
      {children}
      <AlertPopup />
      {isOpen && <DevPanel store={store} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.card,
  },
  status: { color: palettes.dark.inkSoft },
});
