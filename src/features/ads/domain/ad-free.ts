import type { Settings } from '@/features/settings/domain/settings';
import { HOUR, MINUTE, type Instant } from '@/lib/time';
import { copy } from '@/localization/copy';

export const AD_FREE_MS = 72 * HOUR;

export type AdOutcome = 'completed' | 'closedEarly' | 'failed';

export type RewardedAds = Readonly<{
  load: () => Promise<void>;
  show: () => Promise<AdOutcome>;
}>;

/** "71 hours" or "12 minutes", or nothing once the ad-free time is over. */
export function adFreeTimeLeft({ adFreeUntil }: Settings, now: Instant): string | undefined {
  const left = adFreeUntil ? Date.parse(adFreeUntil) - now : 0;
  if (left <= 0) return undefined;
  return left < HOUR
    ? copy.ads.minutes(Math.ceil(left / MINUTE))
    : copy.ads.hours(Math.round(left / HOUR));
}
