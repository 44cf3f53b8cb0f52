import type { ReactElement } from 'react';

import { settingsChanged } from '@/features/settings/application/settings-slice';
import { AlertStep } from '@/screens/onboarding/alert-step';
import { HoursStep } from '@/screens/onboarding/hours-step';
import { PlaceStep } from '@/screens/onboarding/place-step';
import type { SetupStep } from '@/screens/onboarding/select-setup-step';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** The step is a stored setting, so an interrupted setup resumes where it stopped. */
export function SetupScreen({ step }: Readonly<{ step: SetupStep }>): ReactElement {
  const dispatch = useAppDispatch();
  const place = useAppSelector((state) => state.places.saved[0]);
  const goTo = (setupStep: SetupStep) => (): void => void dispatch(settingsChanged({ setupStep }));

  if (place && step === 'hours') {
    return <HoursStep place={place} onBack={goTo('place')} onDone={goTo('alert')} />;
  }
  if (step === 'alert') return <AlertStep onBack={goTo('hours')} onDone={goTo('done')} />;
  return <PlaceStep onDone={goTo('hours')} />;
}
