import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isSameSpot, MAX_PLACES, placeSchema, type Place } from '@/features/places/domain/place';

export const savedPlacesSchema = z.object({
  saved: z.array(placeSchema),
  activeId: z.string().nullable(),
});

type SavedPlaces = z.infer<typeof savedPlacesSchema>;
export type WithPlaces = Readonly<{ places: SavedPlaces }>;

const initialState: SavedPlaces = { saved: [], activeId: null };

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    placePicked(state, { payload }: PayloadAction<Place>) {
      const known = state.saved.find((place) => isSameSpot(place, payload));
      if (!known && state.saved.length >= MAX_PLACES) return;
      if (!known) state.saved.push(payload);
      state.activeId = (known ?? payload).id;
    },
    placeOpened(state, { payload: id }: PayloadAction<string>) {
      if (state.saved.some((place) => place.id === id)) state.activeId = id;
    },
    placeMoved(state, { payload }: PayloadAction<{ id: string; to: number }>) {
      const from = state.saved.findIndex((place) => place.id === payload.id);
      if (from >= 0) state.saved.splice(payload.to, 0, ...state.saved.splice(from, 1));
    },
    placeDeleted(state, { payload: id }: PayloadAction<string>) {
      const index = state.saved.findIndex((place) => place.id === id);
      if (index < 0) return;
      state.saved.splice(index, 1);
      if (state.activeId === id)
        state.activeId = (state.saved[index] ?? state.saved[0])?.id ?? null;
    },
  },
});

export const { placePicked, placeOpened, placeMoved, placeDeleted } = placesSlice.actions;

export function selectActivePlace({ places }: WithPlaces): Place | undefined {
  return places.saved.find((place) => place.id === places.activeId) ?? places.saved[0];
}

/** Alerts and widgets follow the first place, so that a glance at a trip does not move them. */
export function selectFollowedPlace({ places }: WithPlaces): Place | undefined {
  return places.saved[0];
}
