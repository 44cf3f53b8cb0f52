import type { ReactElement } from 'react';

import { selectActivePlace } from '@/features/places/application/places-slice';
import { HomeScreen } from '@/screens/home/home-screen';
import { selectSetupStep } from '@/screens/onboarding/select-setup-step';
import { SetupScreen } from '@/screens/onboarding/setup-screen';
import { useAppSelector } from '@/store/hooks';

export default function IndexRoute(): ReactElement {
  const step = useAppSelector(selectSetupStep);
  const place = useAppSelector(selectActivePlace);
  return place && step === 'done' ? <HomeScreen place={place} /> : <SetupScreen step={step} />;
}
