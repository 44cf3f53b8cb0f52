import { z } from 'zod';

import { readPage } from '@/features/forecast/data/korea/gateway/page';

const DAYS_AHEAD = [4, 5, 6, 7, 8, 9, 10];
/** Days come in halves up to the seventh, and whole after it. */
const PARTS = ['Am', 'Pm', ''];

const itemSchema = z.record(z.string(), z.unknown());
const figure = z.number().nullable().catch(null);
const daySchema = z.object({
  daysAhead: z.number(),
  low: figure,
  high: figure,
  parts: z.array(z.object({ sky: z.string().trim().catch(''), rainChance: figure })),
});

export type MidRangeDay = Readonly<z.infer<typeof daySchema>>;

/** Reads either operation: each gives one flat item with the day's number in its field names. */
export function readMidRangeDays(text: string | null): MidRangeDay[] {
  const [item = {}] = readPage(text, itemSchema).rows;
  return DAYS_AHEAD.map((daysAhead) =>
    daySchema.parse({
      daysAhead,
      low: item[`taMin${daysAhead}`],
      high: item[`taMax${daysAhead}`],
      parts: PARTS.map((part) => ({
        sky: item[`wf${daysAhead}${part}`],
        rainChance: item[`rnSt${daysAhead}${part}`],
      })),
    }),
  );
}
