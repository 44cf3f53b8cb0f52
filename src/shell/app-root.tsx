import * as SplashScreen from 'expo-splash-screen';
import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Provider } from 'react-redux';

import { StorageScreen } from '@/screens/trouble/storage-screen';
import { OpenApp } from '@/shell/open-app';
import type { StoreOpener } from '@/shell/store-opener';
import { ThemedColumn } from '@/shell/themed-column';
import { ServicesContext } from '@/store/hooks';
import type { AppStore } from '@/store/open-store';
import { StorageFailure, type StorageTrouble } from '@/store/persistence/read-user-data';
import type { Services } from '@/store/services';

type Props = Readonly<{
  services: Services;
  open: StoreOpener;
  Frame: ComponentType<PropsWithChildren>;
}>;

type Start =
  | { kind: 'opening' }
  | { kind: 'open'; store: AppStore }
  | { kind: 'blocked'; trouble: StorageTrouble };

/** Holds the screens back until stored data is read, so that none mistakes it for a new user's. */
export function AppRoot({ services, open, Frame }: Props): ReactElement {
  const [start, setStart] = useState<Start>({ kind: 'opening' });
  const [attempt, setAttempt] = useState({ acceptsLoss: false });

  useEffect(() => {
    open(attempt.acceptsLoss)
      .then((store) => setStart({ kind: 'open', store }))
      .catch((error: unknown) => {
        const trouble = error instanceof StorageFailure ? error.trouble : 'unreadable';
        setStart({ kind: 'blocked', trouble });
      });
  }, [open, attempt]);

  useEffect(() => {
    if (start.kind !== 'opening') SplashScreen.hide();
  }, [start.kind]);

  if (start.kind !== 'open') {
    return (
      <ThemedColumn theme="system">
        {start.kind === 'blocked' && (
          <StorageScreen
            trouble={start.trouble}
            onRetry={(acceptsLoss) => setAttempt({ acceptsLoss })}
          />
        )}
      </ThemedColumn>
    );
  }
  return (
    <ServicesContext value={services}>
      <Provider store={start.store}>
        <OpenApp store={start.store} Frame={Frame} />
      </Provider>
    </ServicesContext>
  );
}
