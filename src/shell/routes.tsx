import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { showLinkedPlace } from '@/features/advice/application/home-view-slice';
import { goHome } from '@/screens/go-home';
import { selectSetupStep } from '@/screens/onboarding/select-setup-step';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { usePalette } from '@/theme/scheme-context';

export function Routes(): ReactElement {
  const { page } = usePalette();
  const { alerts } = useServices();
  const dispatch = useAppDispatch();
  const isSetUp = useAppSelector((state) => selectSetupStep(state) === 'done');

  useEffect(
    () =>
      alerts.onTapped(({ placeId, placeDate }) => {
        dispatch(showLinkedPlace(placeId, placeDate));
        if (router.canDismiss()) goHome();
      }),
    [alerts, dispatch],
  );

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isSetUp}>
        <Stack.Screen name="places" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}
