import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: string[] = [];

/** The ids of the places that have a forecast request in progress. Not persisted. */
export const loadingSlice = createSlice({
  name: 'loadingPlaceIds',
  initialState,
  reducers: {
    refreshStarted: (state, { payload: placeId }: PayloadAction<string>) => [...state, placeId],
    refreshEnded: (state, { payload: placeId }: PayloadAction<string>) =>
      state.filter((id) => id !== placeId),
  },
});

export const { refreshStarted, refreshEnded } = loadingSlice.actions;
