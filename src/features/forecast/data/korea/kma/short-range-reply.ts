import { z } from 'zod';

import { readPage, type Page } from '@/features/forecast/data/korea/gateway/page';
import { kstInstant } from '@/features/forecast/data/korea/kst';

const rowSchema = z
  .object({
    category: z.string(),
    fcstDate: z
      .string()
      .transform((digits) => digits.replace(/^(\d{4})(\d\d)/, '$1-$2-'))
      .pipe(z.iso.date()),
    fcstTime: z.string().regex(/^([01]\d|2[0-3])00$/),
    fcstValue: z.string().nullable(),
  })
  .transform(({ category, fcstDate, fcstTime, fcstValue }) => ({
    time: kstInstant(fcstDate, Number(fcstTime) / 100),
    category,
    value: fcstValue,
  }));

/** One value of one step. A step has a dozen. */
export type ShortRangeRow = Readonly<z.infer<typeof rowSchema>>;

export function readShortRangePage(text: string | null): Page<ShortRangeRow> {
  return readPage(text, rowSchema);
}
