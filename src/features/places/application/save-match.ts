import type { Thunk } from '@/features/device/application/device-slice';
import type { Clock } from '@/features/device/domain/device';
import {
  placeDeleted,
  placePicked,
  type WithPlaces,
} from '@/features/places/application/places-slice';
import { isSameSpot } from '@/features/places/domain/place';
import type { PlaceMatch, SearchPlaces } from '@/features/places/domain/search-outcome';

export type PlaceServices = Readonly<{
  clock: Clock;
  newId: () => string;
  loadPlaceSearch: () => Promise<SearchPlaces>;
}>;

/** Saves a search result and makes it the active place. One that is already saved is only selected. */
export function saveMatch(match: PlaceMatch): Thunk<unknown, PlaceServices> {
  return (dispatch, _getState, { clock, newId }) => {
    const { title, region, country, lat, lon, timeZone } = match;
    dispatch(
      placePicked({
        id: newId(),
        name: title.text,
        region,
        country,
        lat,
        lon,
        timeZone,
        isKorea: country === 'KR',
        createdAt: new Date(clock.now()).toISOString(),
      }),
    );
  };
}

/** For setup's first step, where going back and picking again changes the one place. */
export function saveOnlyMatch(match: PlaceMatch): Thunk<WithPlaces, PlaceServices> {
  return (dispatch, getState) => {
    const [earlier, ...others] = getState().places.saved;
    if (earlier && others.length === 0 && !isSameSpot(earlier, match)) {
      dispatch(placeDeleted(earlier.id));
    }
    dispatch(saveMatch(match));
  };
}
