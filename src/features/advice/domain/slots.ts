import { momentsThrough, presentMoment, type Moment } from '@/features/advice/domain/moment';
import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { Situation } from '@/features/advice/domain/situation';
import { HOUR, startOfHour, type Instant } from '@/lib/time';
import { copy } from '@/localization/copy';
import { formatDegrees, formatTime } from '@/localization/format';

const EVERY_HOURS = 3;
const LEAST_REACH_MS = 12 * HOUR;

export type Slot = Readonly<{
  time: string;
  level: OutfitLevel;
  outfit: string;
  feelsLike: string;
}>;

type Reach = Readonly<{ from?: Instant; through?: Instant }>;

/** An outfit every three hours, for twelve hours or more, from now or from a later time. */
export function listOutfitsByTime(situation: Situation, now: Instant, reach: Reach = {}): Slot[] {
  const { zone, settings } = situation;
  const { from = now, through = now } = reach;
  const start = startOfHour(Math.max(from, now), zone);
  const span = { start, end: Math.max(start + LEAST_REACH_MS, through) };
  const ahead = momentsThrough(situation, span, EVERY_HOURS).filter(({ time }) => time > now);
  const present = from <= now ? presentMoment(situation, now) : undefined;
  const moments: Moment[] = present ? [present, ...ahead] : ahead;
  return moments.map(({ time, level, reading }) => ({
    time: time === now ? copy.calendar.now : formatTime(time, zone),
    level,
    outfit: copy.outfits[level].name,
    feelsLike: formatDegrees(reading.feelsLikeC, settings.unit),
  }));
}
