import { z } from 'zod';

import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';

const fields = z.object({
  setupStep: z.enum(['place', 'hours', 'alert', 'done']),
  alertEnabled: z.boolean(),
  /** HH:mm by the phone's clock. */
  alertTime: z.iso.time({ precision: -1 }),
  tomorrowAlertEnabled: z.boolean(),
  sensitivity: z.enum(['cold', 'normal', 'hot']),
  defaultOutStart: z.int(),
  defaultOutEnd: z.int(),
  characterOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  unit: z.enum(['C', 'F']),
  adFreeUntil: z.iso.datetime().optional(),
});

export type Settings = Readonly<z.infer<typeof fields>>;
export type Sensitivity = Settings['sensitivity'];

export const settingsSchema = fields.refine((settings) => isValidOutHours(usualOutHours(settings)));

export const defaultSettings: Settings = {
  setupStep: 'place',
  alertEnabled: false,
  alertTime: '07:00',
  tomorrowAlertEnabled: false,
  sensitivity: 'normal',
  defaultOutStart: 8,
  defaultOutEnd: 19,
  characterOn: true,
  theme: 'system',
  unit: 'C',
};

export function usualOutHours(settings: Settings): OutHours {
  return { start: settings.defaultOutStart, end: settings.defaultOutEnd };
}

export function alertClockTime({
  alertTime,
}: Settings): Readonly<{ hour: number; minute: number }> {
  return { hour: Number(alertTime.slice(0, 2)), minute: Number(alertTime.slice(3)) };
}

export function isAnyAlertOn(settings: Settings): boolean {
  return settings.alertEnabled || settings.tomorrowAlertEnabled;
}
