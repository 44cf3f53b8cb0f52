import { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { UnsavedNotice } from '@/screens/trouble/unsaved-notice';
import { followDevice } from '@/shell/follow-device';
import { routeFiles } from '@/shell/route-files';
import { ThemedColumn } from '@/shell/themed-column';
import { useAppSelector, useServices } from '@/store/hooks';
import type { AppStore } from '@/store/open-store';

type Props = Readonly<{ store: AppStore; Frame: ComponentType<PropsWithChildren> }>;

export function OpenApp({ store, Frame }: Props): ReactElement {
  const services = useServices();
  const theme = useAppSelector((state) => state.settings.theme);
  const hasUnsavedData = useAppSelector((state) => state.device.hasUnsavedData);

  useEffect(() => followDevice(store, services), [store, services]);

  return (
    <ThemedColumn theme={theme}>
      <Frame>
        <ExpoRoot context={routeFiles} />
      </Frame>
      {hasUnsavedData && <UnsavedNotice onRetry={store.save} />}
    </ThemedColumn>
  );
}
