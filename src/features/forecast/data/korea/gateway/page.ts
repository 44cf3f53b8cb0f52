import { z } from 'zod';

import { parseJson } from '@/features/forecast/data/http';

export type Page<Row> = Readonly<{
  /** The sound rows. A bad one is skipped, so that it does not take the rest with it. */
  rows: Row[];
  /** Rows on this page, the bad ones included. */
  size: number;
  totalCount: number;
}>;

const list = z.array(z.unknown());

/** AirKorea sends the list itself and KMA wraps it. A lone row may come bare, and none as "". */
const itemsSchema = z.union([
  list,
  z.object({ item: list }).transform(({ item }) => item),
  z.object({ item: z.looseObject({}) }).transform(({ item }) => [item]),
  z.literal('').transform(() => []),
]);

const envelopeSchema = z.object({
  response: z.object({
    header: z.object({ resultCode: z.literal('00') }),
    body: z.object({ items: itemsSchema, totalCount: z.number() }),
  }),
});

/** "No data", which the gateway gives as null, reads as an empty page. */
export function readPage<Row>(text: string | null, rowSchema: z.ZodType<Row>): Page<Row> {
  if (text === null) return { rows: [], size: 0, totalCount: 0 };
  const { items, totalCount } = parseJson(text, envelopeSchema).response.body;
  const rows = items.flatMap((item) => rowSchema.safeParse(item).data ?? []);
  return { rows, size: items.length, totalCount };
}
