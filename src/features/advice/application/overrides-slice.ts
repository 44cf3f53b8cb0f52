import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutHoursOverride } from '@/features/advice/domain/situation';
import type { Thunk, WithClock } from '@/features/device/application/device-slice';
import { placeDeleted, type WithPlaces } from '@/features/places/application/places-slice';
import type { Place } from '@/features/places/domain/place';
import type { WithSettings } from '@/features/settings/application/settings-slice';
import {
  isSameOutHours,
  isValidOutHours,
  type OutHours,
} from '@/features/settings/domain/out-hours';
import { usualOutHours } from '@/features/settings/domain/settings';
import { dateAt } from '@/lib/time';

export type WithOverrides = Readonly<{ overrides: OutHoursOverride[] }>;

const initialState: OutHoursOverride[] = [];

function without(overrides: OutHoursOverride[], placeId: string): OutHoursOverride[] {
  return overrides.filter((override) => override.placeId !== placeId);
}

/** At most one for each place, since only today's hours can be changed. */
export const overridesSlice = createSlice({
  name: 'overrides',
  initialState,
  reducers: {
    overrideSet: (state, { payload }: PayloadAction<OutHoursOverride>) => [
      ...without(state, payload.placeId),
      payload,
    ],
    overrideEnded: (state, { payload: placeId }: PayloadAction<string>) => without(state, placeId),
  },
  extraReducers: (builder) =>
    builder.addCase(placeDeleted, (state, { payload: placeId }) => without(state, placeId)),
});

const { overrideSet, overrideEnded } = overridesSlice.actions;

export function setTodaysHours(place: Place, hours: OutHours): Thunk<WithSettings, WithClock> {
  return (dispatch, getState, { clock }) => {
    if (!isValidOutHours(hours)) return;
    const isUsual = isSameOutHours(hours, usualOutHours(getState().settings));
    const date = dateAt(clock.now(), place.timeZone);
    dispatch(
      isUsual ? overrideEnded(place.id) : overrideSet({ placeId: place.id, date, ...hours }),
    );
  };
}

export function endPastOverrides(): Thunk<WithPlaces & WithOverrides, WithClock> {
  return (dispatch, getState, { clock }) => {
    const { places, overrides } = getState();
    for (const { placeId, date } of overrides) {
      const place = places.saved.find(({ id }) => id === placeId);
      if (!place || date < dateAt(clock.now(), place.timeZone)) dispatch(overrideEnded(placeId));
    }
  };
}
