import type { Advice } from '@/features/advice/domain/advise';
import type { ExtraLayer } from '@/features/advice/domain/layers';
import type { Moment } from '@/features/advice/domain/moment';
import { CARDIGAN, type OutfitLevel } from '@/features/advice/domain/outfit-level';
import type { WetSpell } from '@/features/advice/domain/rain';
import type { Situation } from '@/features/advice/domain/situation';
import { WIND_CHILL_UP_TO_C } from '@/features/forecast/domain/feels-like';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { wholeDegreesApart, type Unit } from '@/lib/temperature';
import { wallMinutesAt } from '@/lib/time';
import { copy } from '@/localization/copy';
import { dotted, formatDegrees, formatRainAmount, formatTime } from '@/localization/format';

const NOTABLE_GAP_C = 3;
const EVENING_FROM_MINUTES = 16 * 60;

type LineKind = 'now' | 'lighter' | 'cold' | 'heat' | 'umbrella' | 'layer' | 'mask';

/** One line of advice with its short reason. */
export type AdviceLine = Readonly<{
  kind: LineKind;
  title: string;
  reason: string;
  detail?: string;
}>;

export type FeelsLikeWords = readonly [value: string, cause?: string];

export type Comparison = Readonly<{ trend: 'warmer' | 'colder' | 'same'; text: string }>;

export type WordedAdvice = Readonly<{
  level: OutfitLevel;
  /** "Wear at 8 AM", "From 3 PM" or "Right now". */
  when: string;
  outfit: string;
  items: readonly string[];
  reason: string;
  notes: readonly AdviceLine[];
  bring: readonly AdviceLine[];
  /** "Rain from 3 PM", when an umbrella is advised. */
  rain?: string;
  /** "Rain unknown", when the forecast has no rain value for an out hour. */
  rainUnknown?: string;
  comparison?: Comparison;
  /** The outfit and what to bring, as sentences. */
  summary: readonly string[];
}>;

/** The one place that puts advice into words, for Home, alerts and widgets alike. */
export function wordAdvice(advice: Advice, situation: Situation): WordedAdvice {
  const { main, rain, extraLayer, badAir } = advice;
  const { unit } = situation.settings;
  const { name, items } = copy.outfits[main.level];
  const when = whenOf(advice, situation.zone);
  const reason = outfitReason(advice, situation);
  const umbrella = rain?.kind === 'wet' ? umbrellaLine(rain, situation.zone) : undefined;
  const mask: AdviceLine | undefined = badAir && {
    kind: 'mask',
    title: copy.advice.mask,
    reason: copy.air.quality(copy.air.grades[badAir]),
  };
  const layer = extraLayer && layerLine(extraLayer, main, situation);
  const bring = [umbrella, layer, mask].filter((line) => line !== undefined);
  return {
    level: main.level,
    when,
    outfit: name,
    items,
    reason,
    notes: notesOf(advice, situation),
    bring,
    rain: umbrella?.reason,
    rainUnknown: rain?.kind === 'unknown' ? copy.home.rainUnknown.title : undefined,
    comparison: comparisonOf(advice, unit),
    summary: [
      `${when}: ${items.join(', ')}`,
      reason,
      ...bring.flatMap((line) => [copy.advice.bring(line.title.toLowerCase()), line.reason]),
    ],
  };
}

/** "Feels like 6°", and the cause when that is far from the air temperature. */
export function wordFeelsLike({ tempC, feelsLikeC }: HourlyPoint, unit: Unit): FeelsLikeWords {
  const value = copy.advice.feelsLike(formatDegrees(feelsLikeC, unit));
  if (Math.abs(feelsLikeC - tempC) < NOTABLE_GAP_C) return [value];
  const inHeat = feelsLikeC > tempC ? 'humidity' : 'dryAir';
  return [value, copy.advice.causes[tempC <= WIND_CHILL_UP_TO_C ? 'wind' : inHeat]];
}

function outfitReason({ basis, main }: Advice, { settings, zone }: Situation): string {
  const feels = wordFeelsLike(main.reading, settings.unit).join(' ');
  return dotted(
    basis === 'afterHours' ? feels : copy.calendar.at(feels, formatTime(main.time, zone)),
    settings.sensitivity !== 'normal' && copy.advice.sensitivities[settings.sensitivity],
  );
}

function feelsLikeBy({ reading, time }: Moment, { zone, settings }: Situation): string {
  const degrees = formatDegrees(reading.feelsLikeC, settings.unit);
  return copy.advice.feelsLikeBy(degrees, formatTime(time, zone));
}

function whenOf({ basis, main }: Advice, zone: string): string {
  if (basis === 'afterHours') return copy.advice.rightNow;
  const time = formatTime(main.time, zone);
  return basis === 'headOut' ? copy.advice.headOutAt(time) : copy.advice.from(time);
}

function notesOf(advice: Advice, situation: Situation): AdviceLine[] {
  const { main, present, outerwearOff, extreme } = advice;
  const { unit } = situation.settings;
  const notes: AdviceLine[] = [];
  if (present) {
    const title = copy.advice.now(copy.outfits[present.level].name);
    notes.push({ kind: 'now', title, reason: wordFeelsLike(present.reading, unit).join(' ') });
  }
  if (outerwearOff) notes.push(lighterLine(outerwearOff, main, situation));
  if (extreme) {
    const reason = copy.advice.whileOut(formatDegrees(extreme.feelsLikeC, unit));
    notes.push({ kind: extreme.kind, title: copy.advice.extremes[extreme.kind], reason });
  }
  return notes;
}

function lighterLine(moment: Moment, main: Moment, situation: Situation): AdviceLine {
  const time = formatTime(moment.time, situation.zone);
  const wearsOuterwear = main.level <= CARDIGAN;
  return wearsOuterwear
    ? {
        kind: 'lighter',
        title: copy.advice.outerwearOff(time),
        reason: copy.advice.enoughByThen(copy.outfits[moment.level].phrase),
      }
    : {
        kind: 'lighter',
        title: copy.advice.shortSleeves(time),
        reason: feelsLikeBy(moment, situation),
      };
}

function umbrellaLine(spell: WetSpell, zone: string): AdviceLine {
  const fall = copy.advice.falls[spell.fall];
  const { amount, isOnAndOff } = spell;
  const howMuch =
    amount && copy.advice.lasting(amount.hours, isOnAndOff, formatRainAmount(amount.mm));
  return {
    kind: 'umbrella',
    title: copy.advice.umbrella,
    reason: spell.isNow
      ? copy.advice.fallNow(fall)
      : copy.advice.fallFrom(fall, formatTime(spell.start, zone)),
    detail: [howMuch, spell.isWindy && copy.advice.hood].filter(Boolean).join('. ') || undefined,
  };
}

function layerLine({ kind, moment }: ExtraLayer, main: Moment, situation: Situation): AdviceLine {
  const reason = feelsLikeBy(moment, situation);
  if (kind === 'jacket') {
    // Out hours can end in the morning, or at the midnight that reads as 00:00.
    const isEvening = wallMinutesAt(moment.time - 1, situation.zone) + 1 >= EVENING_FROM_MINUTES;
    const title = isEvening ? copy.advice.eveningJacket : copy.advice.laterJacket;
    return { kind: 'layer', title, reason };
  }
  const suits =
    moment.level < main.level ? copy.outfits[moment.level].phrase : copy.advice.extraKnit;
  return {
    kind: 'layer',
    title: copy.advice.warmerLayer,
    reason,
    detail: copy.advice.suitsThen(suits),
  };
}

function comparisonOf({ changeC, day }: Advice, unit: Unit): Comparison | undefined {
  if (changeC === undefined) return undefined;
  const degrees = wholeDegreesApart(changeC, unit);
  const dayBefore = copy.advice.dayBefore[day];
  if (degrees === 0) return { trend: 'same', text: copy.advice.same(dayBefore) };
  const trend = changeC > 0 ? 'warmer' : 'colder';
  return { trend, text: copy.advice[trend](degrees, dayBefore) };
}
