import type { AdServices } from '@/features/ads/application/watch-ad';
import type { AlertServices } from '@/features/alerts/application/permission-slice';
import type { Connectivity } from '@/features/device/domain/device';
import type { ForecastServices } from '@/features/forecast/application/refresh-forecast';
import type { PlaceServices } from '@/features/places/application/save-match';
import type { WidgetServices } from '@/features/widgets/application/update-widgets';
import type { Unit } from '@/lib/temperature';

export type TextStorage = Readonly<{
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}>;

/** Everything outside the app. An entry point hands these in, and thunks receive them. */
export type Services = PlaceServices &
  ForecastServices &
  AlertServices &
  WidgetServices &
  AdServices &
  Readonly<{
    storage: TextStorage;
    connectivity: Connectivity;
    /** The unit that a new installation starts with. */
    deviceUnit: Unit;
  }>;
