import { z } from 'zod';

import { forecastSchema } from '@/features/forecast/domain/forecast';
import type { Place } from '@/features/places/domain/place';
import { KEYS, readField, STORED_VERSION, versionOf } from '@/store/persistence/stored-format';
import type { RootState } from '@/store/reducers';
import type { TextStorage } from '@/store/services';

/** The saved places' forecasts. Any that cannot be read is left out, and so is fetched again. */
export async function readForecasts(
  storage: TextStorage,
  places: readonly Place[],
): Promise<RootState['forecasts']> {
  const byPlace: RootState['forecasts']['byPlace'] = {};
  const row = await storage.getItem(KEYS.forecasts).catch(() => null);
  if (versionOf(row) !== STORED_VERSION) return { byPlace };

  const stored = z.record(z.string(), z.unknown()).safeParse(readField(row, 'byPlace')).data;
  for (const { id } of places) {
    const forecast = forecastSchema.safeParse(stored?.[id]).data;
    if (forecast) byPlace[id] = forecast;
  }
  return { byPlace };
}
