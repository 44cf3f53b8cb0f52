import { selectFollowed, type AdviceState } from '@/features/advice/application/select-situation';
import { readClock, type Thunk, type WithClock } from '@/features/device/application/device-slice';
import type { HomeWidgets } from '@/features/widgets/domain/home-widgets';
import { buildWidgetModel } from '@/features/widgets/domain/widget-model';

export type WidgetServices = Readonly<{ widgets: HomeWidgets }>;

export function updateWidgets(): Thunk<AdviceState, WidgetServices & WithClock, Promise<void>> {
  return async (dispatch, getState, { widgets }) => {
    const { now, phoneZone } = dispatch(readClock());
    const followed = selectFollowed(getState());
    await widgets.show((time) => buildWidgetModel(followed, { now: time, phoneZone }), now);
  };
}
