import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useIsShort } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { saveOnlyMatch } from '@/features/places/application/save-match';
import type { PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { StepFrame } from '@/screens/onboarding/step-frame';
import { StepPicture } from '@/screens/onboarding/step-picture';
import { PlaceSearch } from '@/screens/places/place-search';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function PlaceStep({ onDone }: Readonly<{ onDone: () => void }>): ReactElement {
  const dispatch = useAppDispatch();
  // After the last place is deleted, this step stands alone.
  const isAlone = useAppSelector((state) => state.settings.setupStep === 'done');
  const chosen = useAppSelector((state) => state.places.saved[0]);
  const [query, setQuery] = useState('');
  // On a short screen, the results need the intro's space to fit above the keyboard.
  const isCompact = useIsShort() && query !== '';

  function pick(match: PlaceMatch): void {
    dispatch(saveOnlyMatch(match));
    if (!isAlone) onDone();
  }

  return (
    <StepFrame number={isAlone ? undefined : 1} isCompact={isCompact} {...copy.setup.place}>
      <PlaceSearch query={query} onQueryChange={setQuery} onPick={pick}>
        {chosen ? (
          <Button label={copy.setup.keep(chosen.name)} look="soft" onPress={onDone} />
        ) : (
          <Type as="small" tone="inkSoft">
            {copy.search.hint}
          </Type>
        )}
        <StepPicture level={3} hasUmbrella>
          <Type as="subheading">{copy.appName}</Type>
          <Type tone="inkSoft" isCentred>
            {copy.setup.promise}
          </Type>
        </StepPicture>
      </PlaceSearch>
    </StepFrame>
  );
}
