import type { Forecast } from '@/features/forecast/domain/forecast';
import { mergeForecast } from '@/features/forecast/domain/merge-forecast';
import type { Instant } from '@/lib/time';

export type Layer = Pick<Forecast, 'hours' | 'days'>;

/** Joins issues, oldest first, as if each had come in a refresh of its own. */
export function overlay(now: Instant, ...layers: (Partial<Layer> | undefined)[]): Layer {
  let joined: Forecast | undefined;
  for (const layer of layers) {
    joined = mergeForecast(joined, { hours: [], days: [], receipt: null, ...layer }, 'korea', now);
  }
  return { hours: joined?.hours ?? [], days: joined?.days ?? [] };
}
