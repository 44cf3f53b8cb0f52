import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { Situation } from '@/features/advice/domain/situation';
import { weekAhead, type DaySummary } from '@/features/advice/domain/week';
import type { Condition } from '@/features/forecast/domain/condition';
import { dateAt, type Instant, type LocalDate } from '@/lib/time';
import { copy } from '@/localization/copy';
import { formatDegrees, formatRainAmount, formatWeekday } from '@/localization/format';

export type WeekRow = Readonly<{
  date: LocalDate;
  day: string;
  level: OutfitLevel;
  outfit: string;
  condition?: Condition;
  low: string;
  high: string;
  /** An amount, or a probability where the provider gives no amount. Null is unknown. */
  rain: string | null;
  /** Where the day's range lies within the week's, from 0 to 1. */
  bar: Readonly<{ from: number; to: number }>;
}>;

export function weekRows(situation: Situation, now: Instant): WeekRow[] {
  const { unit } = situation.settings;
  const today = dateAt(now, situation.zone);
  const week = weekAhead(situation, now);
  const lowest = Math.min(...week.map((day) => day.minC));
  const spread = Math.max(1, ...week.map((day) => day.maxC - lowest));
  return week.map((day) => ({
    date: day.date,
    day: day.date === today ? copy.calendar.today : formatWeekday(day.date),
    level: day.outfitLevel,
    outfit: copy.outfits[day.outfitLevel].name,
    condition: day.symbol,
    low: formatDegrees(day.minC, unit),
    high: formatDegrees(day.maxC, unit),
    rain: rainText(day),
    bar: { from: (day.minC - lowest) / spread, to: (day.maxC - lowest) / spread },
  }));
}

function rainText({ precipMm, rainChance }: DaySummary): string | null {
  if (precipMm !== null) return copy.millimetres(formatRainAmount(precipMm));
  return rainChance === undefined ? null : `${rainChance}%`;
}
