import { openStore, type AppStore } from '@/store/open-store';
import type { Services } from '@/store/services';

export type StoreOpener = (acceptsLoss?: boolean) => Promise<AppStore>;

/**
 * Screens and background work share one store, because a second would write over the first's
 * changes. After a failure, the next call reads storage again.
 */
export function createStoreOpener(services: Services): StoreOpener {
  let opening: Promise<AppStore> | undefined;
  return (acceptsLoss) =>
    (opening ??= openStore(services, acceptsLoss).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}
