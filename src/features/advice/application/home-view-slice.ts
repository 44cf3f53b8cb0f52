import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dateOf, type Day } from '@/features/advice/domain/situation';
import type { Thunk, WithDevice } from '@/features/device/application/device-slice';
import { placeOpened, type WithPlaces } from '@/features/places/application/places-slice';
import type { Place } from '@/features/places/domain/place';
import { instantAt, type Instant, type LocalDate } from '@/lib/time';

type HomeView = {
  /** When the selected date starts. Home shows Tomorrow before this instant and Today after it. */
  selectedDateStart: Instant;
  /** Incremented when an alert or a widget opens Home, which then scrolls to the top. */
  linkOpenCount: number;
};

const initialState: HomeView = { selectedDateStart: 0, linkOpenCount: 0 };

/** Not persisted. */
export const homeViewSlice = createSlice({
  name: 'homeView',
  initialState,
  reducers: {
    dateSelected(state, { payload: dateStart }: PayloadAction<Instant>) {
      state.selectedDateStart = dateStart;
    },
    linkOpened(state) {
      state.linkOpenCount += 1;
    },
  },
});

const { dateSelected, linkOpened } = homeViewSlice.actions;

export function selectViewedDay({ homeView, device }: WithDevice & { homeView: HomeView }): Day {
  return device.time.now < homeView.selectedDateStart ? 'tomorrow' : 'today';
}

export function showDay(place: Place, day: Day): Thunk<WithDevice, unknown> {
  return (dispatch, getState) => {
    const date = dateOf(day, getState().device.time.now, place.timeZone);
    dispatch(dateSelected(instantAt(date, place.timeZone, 0)));
  };
}

/** Shows the place that an alert or a widget links to. `date` defaults to today. */
export function showLinkedPlace(placeId: string, date?: LocalDate): Thunk<WithPlaces, unknown> {
  return (dispatch, getState) => {
    const place = getState().places.saved.find(({ id }) => id === placeId);
    if (!place) return;
    dispatch(placeOpened(placeId));
    dispatch(dateSelected(date ? instantAt(date, place.timeZone, 0) : 0));
    dispatch(linkOpened());
  };
}
