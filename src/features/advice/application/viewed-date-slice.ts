import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/lib/time';

/**
 * The date that Home was asked to show; null is today. It is a date and not a tab, so that last
 * night's Tomorrow is this morning's Today. Never stored.
 */
export const viewedDateSlice = createSlice({
  name: 'viewedDate',
  initialState: null as LocalDate | null,
  reducers: {
    dateViewed: (_state, { payload }: PayloadAction<LocalDate | null>) => payload,
  },
});

export const { dateViewed } = viewedDateSlice.actions;
