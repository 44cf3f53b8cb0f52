import type { TypedStartListening } from '@reduxjs/toolkit';

import { selectFollowed } from '@/features/advice/application/select-situation';
import { placePicked } from '@/features/places/application/places-slice';
import { HOUR } from '@/lib/time';
import { refreshDuePlaces } from '@/store/catch-up';
import type { AppDispatch, RootState } from '@/store/reducers';

/** Long enough for the screen to answer first, and for a run of changes to count as one. */
const PUBLISH_DELAY_MS = 150;

const publishedInputs: readonly ((state: RootState) => unknown)[] = [
  selectFollowed,
  (state) => state.settings,
  (state) => state.alertPermission,
  (state) => state.device.time.phoneZone,
  (state) => Math.floor(state.device.time.now / HOUR),
];

export function startListeners(
  listen: TypedStartListening<RootState, AppDispatch>,
  publish: () => Promise<void>,
): void {
  listen({
    actionCreator: placePicked,
    effect: (_action, { dispatch }) => dispatch(refreshDuePlaces()),
  });
  listen({
    predicate: (_action, state, before) =>
      publishedInputs.some((select) => select(state) !== select(before)),
    async effect(_action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      await delay(PUBLISH_DELAY_MS);
      await publish();
    },
  });
}
