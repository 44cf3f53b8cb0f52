import { replanAlerts, type ReplanOptions } from '@/features/alerts/application/replan-alerts';
import { updateWidgets } from '@/features/widgets/application/update-widgets';
import { serializeCalls } from '@/lib/serialize-calls';
import type { AppDispatch } from '@/store/reducers';

export type Publisher = (options?: ReplanOptions) => Promise<void>;

/** A failure in alerts must not block widgets, nor the reverse. The next run retries. */
export function createPublisher(dispatch: AppDispatch): Publisher {
  return serializeCalls(async (options?: ReplanOptions) => {
    await dispatch(replanAlerts(options)).catch((error) =>
      console.warn('Alerts not updated', error),
    );
    await dispatch(updateWidgets()).catch((error) => console.warn('Widgets not updated', error));
  });
}
