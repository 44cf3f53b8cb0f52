import { z } from 'zod';

import { CONDITIONS } from '@/features/forecast/domain/condition';

/** One forecast step: readings at `time`, and what falls in the `spanHours` that start there. */
const hourlyPointSchema = z.object({
  time: z.number(),
  /** 1 near the present; 3 or 6 further out. */
  spanHours: z.number().positive(),
  tempC: z.number(),
  feelsLikeC: z.number(),
  humidity: z.number().nullable(),
  windMs: z.number().nullable(),
  /** Null is unknown, never dry. */
  precipMm: z.number().nullable(),
  symbol: z.enum(CONDITIONS).nullable(),
  isNight: z.boolean(),
});

/** What a provider says of a whole local day. The week joins it with that day's steps. */
const dayOutlookSchema = z.object({
  date: z.iso.date(),
  minC: z.number().optional(),
  maxC: z.number().optional(),
  /** Per cent. Shown where the amount is unknown. */
  rainChance: z.number().optional(),
  symbol: z.enum(CONDITIONS).optional(),
});

/** Fine dust in µg/m³. */
const airReadingSchema = z.object({
  station: z.string(),
  time: z.number(),
  pm10: z.number().nullable(),
  pm25: z.number().nullable(),
});

export const forecastSchema = z.object({
  source: z.enum(['norway', 'korea']),
  /** The last successful check, whether or not it brought anything new. */
  fetchedAt: z.number(),
  /** Ascending. The elapsed ones are the place's history. */
  hours: z.array(hourlyPointSchema),
  days: z.array(dayOutlookSchema),
  air: airReadingSchema.optional(),
  /** The provider's own note of what it has sent, so that it is not asked twice. */
  receipt: z.unknown(),
});

export type HourlyPoint = Readonly<z.infer<typeof hourlyPointSchema>>;
export type DayOutlook = Readonly<z.infer<typeof dayOutlookSchema>>;
export type AirReading = Readonly<z.infer<typeof airReadingSchema>>;
export type Forecast = Readonly<z.infer<typeof forecastSchema>>;
export type ForecastSource = Forecast['source'];
