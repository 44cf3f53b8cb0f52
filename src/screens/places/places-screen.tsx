import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { PageHeader } from '@/components/ui/page-header';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { placeDeleted } from '@/features/places/application/places-slice';
import { saveMatch } from '@/features/places/application/save-match';
import type { Place } from '@/features/places/domain/place';
import type { PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { goHome } from '@/screens/go-home';
import { PlaceCard } from '@/screens/places/place-card';
import { PlaceSearch } from '@/screens/places/place-search';
import { SwipeToDelete } from '@/screens/places/swipe-to-delete';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function PlacesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const places = useAppSelector((state) => state.places.saved);
  const [query, setQuery] = useState('');
  const [toConfirm, setToConfirm] = useState<Place>();

  function add(match: PlaceMatch): void {
    dispatch(saveMatch(match));
    goHome();
  }

  function remove(place: Place): void {
    setToConfirm(undefined);
    dispatch(placeDeleted(place.id));
  }

  return (
    <Page header={<PageHeader title={copy.places.title} />}>
      <PlaceSearch query={query} onQueryChange={setQuery} onPick={add}>
        {places.map((place, index) => (
          <SwipeToDelete key={place.id} onDelete={() => remove(place)}>
            {(isSwiped) => (
              <PlaceCard
                isSwiped={isSwiped}
                place={place}
                index={index}
                count={places.length}
                onDelete={() => setToConfirm(place)}
              />
            )}
          </SwipeToDelete>
        ))}
        <Type as="small" tone="inkSoft">
          {copy.places.followedHint}
        </Type>
      </PlaceSearch>
      {/* The button asks first: a double tap would otherwise also take the row that moves up. */}
      {toConfirm && (
        <Sheet title={copy.places.confirm(toConfirm.name)} onClose={() => setToConfirm(undefined)}>
          <Type tone="inkSoft">{copy.places.confirmHint}</Type>
          <Button label={copy.places.delete} look="danger" onPress={() => remove(toConfirm)} />
        </Sheet>
      )}
    </Page>
  );
}
