import { z } from 'zod';

const measured = z.number().nullish();

const periodSchema = z
  .object({
    summary: z.object({ symbol_code: z.string().nullish() }).optional(),
    details: z.object({ precipitation_amount: measured }).optional(),
  })
  .optional();

const stepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({
      details: z.object({
        air_temperature: measured,
        relative_humidity: measured,
        wind_speed: measured,
      }),
    }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
  }),
});

/** The part of a Locationforecast reply that the app reads. A broken step costs only that step. */
export const replySchema = z.object({
  properties: z.object({ timeseries: z.array(stepSchema.nullable().catch(null)) }),
});

export type StepData = z.infer<typeof stepSchema>['data'];
