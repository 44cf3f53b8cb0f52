import { z } from 'zod';

import type { Unsubscribe } from '@/features/device/domain/device';

export const plannedAlertSchema = z.object({
  /** Such as "morning-2027-03-28". Scheduling an id again replaces it, so no alert is doubled. */
  id: z.string(),
  fireAt: z.number(),
  /** `fireAt` as the phone's calendar and clock show it. */
  phoneDate: z.string(),
  hour: z.number(),
  minute: z.number(),
  title: z.string(),
  body: z.string(),
  /** The place and its date that a tap opens. */
  placeId: z.string(),
  placeDate: z.string(),
});

export type PlannedAlert = Readonly<z.infer<typeof plannedAlertSchema>>;
export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export type AlertScheduler = Readonly<{
  schedule: (alert: PlannedAlert) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  scheduled: () => Promise<PlannedAlert[]>;
  permissionStatus: () => Promise<AlertPermission>;
  requestPermission: () => Promise<AlertPermission>;
  openSystemSettings: () => void;
  /** Only where the system delays alerts until the user allows exact timing. */
  openExactTimingSettings?: () => void;
  /** Also reports the tap that launched the app. */
  onTapped: (listener: (alert: PlannedAlert) => void) => Unsubscribe;
}>;
