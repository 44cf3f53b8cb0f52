import { z } from 'zod';

import { readPage } from '@/features/forecast/data/korea/gateway/page';
import { kstInstant } from '@/features/forecast/data/korea/kst';

/** In µg/m³, beyond even a severe dust storm. */
const MAX_DUST = 5000;

function decimal(min: number, max: number): z.ZodType<number, string> {
  return z.string().regex(z.regexes.number).transform(Number).pipe(z.number().min(min).max(max));
}

// Asked without a version, the list has the latitude in dmX.
const stationSchema = z
  .object({
    stationName: z.string().min(1),
    mangName: z.string().catch(''),
    dmX: decimal(32, 39),
    dmY: decimal(124, 132),
  })
  .transform((row) => ({
    name: row.stationName,
    network: row.mangName,
    lat: row.dmX,
    lon: row.dmY,
  }));

/** "-" and null stand for a missing value. */
const dust = decimal(0, MAX_DUST).nullable().catch(null);
/** Names a fault of the instrument, and is null when it is sound. */
const flag = z.string().nullish();

/** Hours run from 01 to 24, and not every engine's Date can read 24:00. */
const dataTime = z
  .string()
  .transform((text) => text.split(/[ :]/))
  .pipe(z.tuple([z.iso.date(), decimal(0, 24), z.literal('00')]))
  .transform(([date, hour]) => kstInstant(date, hour));

const measurementSchema = z
  .object({ dataTime, pm10Value: dust, pm25Value: dust, pm10Flag: flag, pm25Flag: flag })
  .transform((row) => ({
    time: row.dataTime,
    pm10: row.pm10Flag ? null : row.pm10Value,
    pm25: row.pm25Flag ? null : row.pm25Value,
  }));

export type Station = Readonly<z.infer<typeof stationSchema>>;
export type Measurement = Readonly<z.infer<typeof measurementSchema>>;

export function readStations(text: string | null): Station[] {
  return readPage(text, stationSchema).rows;
}

export function readMeasurements(text: string | null): Measurement[] {
  return readPage(text, measurementSchema).rows;
}
