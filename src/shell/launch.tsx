import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { AppRoot } from '@/shell/app-root';
import { loadFonts } from '@/shell/load-fonts';
import { createStoreOpener, type StoreOpener } from '@/shell/store-opener';
import type { Services } from '@/store/services';

/** Starts the app on these services. `Frame` goes around the screens, and can use the store. */
export function launch(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): StoreOpener {
  const open = createStoreOpener(services);
  // Only the root component calls this, so a headless start loads no fonts.
  const openStoreWithFonts: StoreOpener = (acceptsLoss) => {
    const fontsLoaded = loadFonts();
    return open(acceptsLoss).finally(() => fontsLoaded);
  };
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot services={services} open={openStoreWithFonts} Frame={Frame} />
  ));
  return open;
}
