import { createSelector } from '@reduxjs/toolkit';

import type { WithOverrides } from '@/features/advice/application/overrides-slice';
import type { Followed, Situation } from '@/features/advice/domain/situation';
import type { WithForecasts } from '@/features/forecast/application/forecast-slice';
import { selectFollowedPlace, type WithPlaces } from '@/features/places/application/places-slice';
import type { Place } from '@/features/places/domain/place';
import type { WithSettings } from '@/features/settings/application/settings-slice';

export type AdviceState = WithSettings & WithPlaces & WithForecasts & WithOverrides;

/** Nothing until the place has a forecast. */
export const selectSituation = createSelector(
  [
    (_state: AdviceState, place: Place) => place.timeZone,
    (state: AdviceState, place: Place) => state.forecasts.byPlace[place.id],
    (state: AdviceState) => state.settings,
    (state: AdviceState, place: Place) =>
      state.overrides.find(({ placeId }) => placeId === place.id),
  ],
  (zone, forecast, settings, override): Situation | undefined =>
    forecast && { zone, forecast, settings, override },
);

export const selectFollowed = createSelector(
  [
    selectFollowedPlace,
    (state: AdviceState) => {
      const place = selectFollowedPlace(state);
      return place && selectSituation(state, place);
    },
    (state: AdviceState) => state.places.saved.length > 1,
  ],
  (place, situation, isOneOfSeveral): Followed | undefined =>
    place && { place, situation, isOneOfSeveral },
);
