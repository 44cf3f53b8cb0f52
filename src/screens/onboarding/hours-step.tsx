import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { getFullPlaceName, type Place } from '@/features/places/domain/place';
import { usualHoursChanged } from '@/features/settings/application/settings-slice';
import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { usualOutHours } from '@/features/settings/domain/settings';
import { copy } from '@/localization/copy';
import { StepFrame } from '@/screens/onboarding/step-frame';
import { StepPicture } from '@/screens/onboarding/step-picture';
import { DayBar } from '@/screens/out-hours/day-bar';
import { HoursFields } from '@/screens/out-hours/hours-fields';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type Props = Readonly<{ place: Place; onBack: () => void; onDone: () => void }>;

export function HoursStep({ place, onBack, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(usualOutHours(useAppSelector((state) => state.settings)));

  function change(hours: OutHours): void {
    setDraft(hours);
    dispatch(usualHoursChanged(hours));
  }

  return (
    <StepFrame
      number={2}
      title={copy.setup.hours.title}
      explanation={copy.setup.hours.explanation(getFullPlaceName(place))}
      actions={{ onBack, onContinue: onDone, canContinue: isValidOutHours(draft) }}
    >
      <Card>
        <HoursFields hours={draft} onChange={change} />
        <DayBar hours={draft} />
      </Card>
      <StepPicture level={4} />
    </StepFrame>
  );
}
