import { replanAlerts } from '@/features/alerts/application/replan-alerts';
import { updateWidgets } from '@/features/widgets/application/update-widgets';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { AppDispatch } from '@/store/reducers';

/** A failure in alerts must not hold up widgets, nor the reverse. The next run tries again. */
export function createPublisher(dispatch: AppDispatch): () => Promise<void> {
  return oneAtATime(async () => {
    await dispatch(replanAlerts()).catch((error) => console.warn('Alerts not updated', error));
    await dispatch(updateWidgets()).catch((error) => console.warn('Widgets not updated', error));
  });
}
