import { coldestOf, type Moment } from '@/features/advice/domain/moment';
import { LIGHT_JACKET, PADDED_COAT, T_SHIRT } from '@/features/advice/domain/outfit-level';
import { roundDegrees } from '@/lib/temperature';
import { HOUR, type Instant } from '@/lib/time';

const LEVELS_TO_SHED = 2;
const EVENING_MS = 3 * HOUR;
/** No level lies below the padded coat, so there a fall is measured in degrees. */
const DEEP_FALL_C = 5;
const BITTER_C = -10;
const SWELTERING_C = 35;

export type ExtraLayer = Readonly<{ kind: 'jacket' | 'warmerLayer'; moment: Moment }>;
export type Extreme = Readonly<{ kind: 'cold' | 'heat'; feelsLikeC: number }>;

/** The first out hour that is two levels warmer. At the out end it is too late to matter. */
export function firstMuchWarmer(
  headOut: Moment,
  moments: readonly Moment[],
  outEnd: Instant,
): Moment | undefined {
  return moments.find(
    ({ time, level }) => time < outEnd && level >= headOut.level + LEVELS_TO_SHED,
  );
}

export function extraLayerFor(
  headOut: Moment,
  ahead: readonly Moment[],
  outEnd: Instant,
): ExtraLayer | undefined {
  const evening = ahead.filter(({ time }) => time >= outEnd - EVENING_MS);
  const walkHome = evening.at(-1);
  if (walkHome && headOut.level <= LIGHT_JACKET && isColder(walkHome, headOut)) {
    return { kind: 'warmerLayer', moment: walkHome };
  }
  const coldest = coldestOf(evening);
  const isChilly = coldest && coldest.level < Math.min(headOut.level, T_SHIRT);
  return isChilly ? { kind: 'jacket', moment: coldest } : undefined;
}

function isColder(later: Moment, headOut: Moment): boolean {
  if (headOut.level > PADDED_COAT) return later.level < headOut.level;
  const tenthsFallen = roundDegrees((headOut.reading.feelsLikeC - later.reading.feelsLikeC) * 10);
  return tenthsFallen >= DEEP_FALL_C * 10;
}

export function extremeOf(moments: readonly Moment[]): Extreme | undefined {
  const feels = moments.map(({ reading }) => reading.feelsLikeC);
  const lowest = Math.min(...feels);
  const highest = Math.max(...feels);
  if (roundDegrees(lowest) <= BITTER_C) return { kind: 'cold', feelsLikeC: lowest };
  return roundDegrees(highest) >= SWELTERING_C ? { kind: 'heat', feelsLikeC: highest } : undefined;
}
