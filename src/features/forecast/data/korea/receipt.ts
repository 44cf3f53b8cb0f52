import { z } from 'zod';

import type { Instant } from '@/lib/time';

/** The newest issue held of one product, and the time before which it is not asked for again. */
const markSchema = z
  .object({ issue: z.number(), pausedUntil: z.number().optional() })
  .default({ issue: 0 });

const receiptSchema = z.object({
  shortRange: markSchema,
  /** The short-range issue that gave the day its first hours. */
  dayStart: markSchema,
  midTemperature: markSchema,
  midSky: markSchema,
  stationList: markSchema,
  air: markSchema,
  stations: z.array(z.string()).default([]),
});

export type Mark = Readonly<z.infer<typeof markSchema>>;
export type Receipt = Readonly<z.infer<typeof receiptSchema>>;

/** A damaged receipt counts as none. So does one from the future, left by a clock set back. */
export function readReceipt(stored: unknown, now: Instant): Receipt {
  const receipt = receiptSchema.safeParse(stored).data;
  return receipt && receipt.shortRange.issue <= now ? receipt : receiptSchema.parse({});
}
