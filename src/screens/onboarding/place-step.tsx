import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIsNarrow } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { Character } from '@/features/advice/presentation/character';
import { saveOnlyMatch } from '@/features/places/application/save-match';
import type { PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { StepFrame } from '@/screens/onboarding/step-frame';
import { PlaceSearch } from '@/screens/places/place-search';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

export function PlaceStep({ onDone }: Readonly<{ onDone: () => void }>): ReactElement {
  const dispatch = useAppDispatch();
  // After the last place is deleted, this step stands alone.
  const isAlone = useAppSelector((state) => state.settings.setupStep === 'done');
  const chosen = useAppSelector((state) => state.places.saved[0]);

  function pick(match: PlaceMatch): void {
    dispatch(saveOnlyMatch(match));
    if (!isAlone) onDone();
  }

  return (
    <StepFrame number={isAlone ? undefined : 1} {...copy.setup.place}>
      <PlaceSearch onPick={pick}>
        {chosen ? (
          <Button label={copy.setup.keep(chosen.name)} look="soft" onPress={onDone} />
        ) : (
          <Type as="small" tone="inkSoft">
            {copy.search.hint}
          </Type>
        )}
        <Welcome />
      </PlaceSearch>
    </StepFrame>
  );
}

function Welcome(): ReactElement {
  const height = useIsNarrow() ? 170 : 260;
  return (
    <View style={styles.welcome}>
      <Character level={3} hasUmbrella height={height} />
      <Type as="subheading">{copy.appName}</Type>
      <Type tone="inkSoft" isCentred>
        {copy.setup.promise}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
