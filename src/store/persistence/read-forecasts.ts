import { z } from 'zod';

import { failureRecordSchema } from '@/features/forecast/domain/backoff';
import { forecastSchema } from '@/features/forecast/domain/forecast';
import type { Place } from '@/features/places/domain/place';
import { KEYS, readField, STORED_VERSION, versionOf } from '@/store/persistence/stored-format';
import type { RootState } from '@/store/reducers';
import type { TextStorage } from '@/store/services';

export const FORECAST_FIELDS = ['byPlace', 'failuresByPlace'] as const;

/** The cached forecasts of `places`. An invalid entry is omitted, and so is fetched again. */
export async function readForecasts(
  storage: TextStorage,
  places: readonly Place[],
): Promise<RootState['forecasts']> {
  const row = await storage.getItem(KEYS.forecasts).catch(() => null);
  if (versionOf(row) !== STORED_VERSION) return { byPlace: {}, failuresByPlace: {} };
  return {
    byPlace: parseEntries(readField(row, 'byPlace'), forecastSchema, places),
    failuresByPlace: parseEntries(readField(row, 'failuresByPlace'), failureRecordSchema, places),
  };
}

function parseEntries<Entry>(
  storedValue: unknown,
  entrySchema: z.ZodType<Entry>,
  places: readonly Place[],
): Record<string, Entry> {
  const storedEntries = z.record(z.string(), z.unknown()).safeParse(storedValue).data;
  const entries: Record<string, Entry> = {};
  for (const { id } of places) {
    const entry = entrySchema.safeParse(storedEntries?.[id]).data;
    if (entry) entries[id] = entry;
  }
  return entries;
}
