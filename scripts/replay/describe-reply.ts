import type { Day, Situation } from '@/features/advice/domain/situation';
import { toShortRange } from '@/features/forecast/data/korea/kma/short-range';
import { readShortRangePage } from '@/features/forecast/data/korea/kma/short-range-reply';
import { readNorwayReply } from '@/features/forecast/data/norway/read-reply';
import type { Forecast } from '@/features/forecast/domain/forecast';
import { defaultSettings } from '@/features/settings/domain/settings';
import { addDays, dateAt, instantAt, type Instant } from '@/lib/time';
import { copy } from '@/localization/copy';
import { dotted, formatTime } from '@/localization/format';
import { buildHomeContent, type HomeContent } from '@/screens/home/content/home-content';
import type { WeekRow } from '@/screens/home/content/week-rows';

/** A KMA reply names only its grid cell, and the position decides only day or night icons. */
const CENTRE_OF_KOREA = { lat: 36.5, lon: 127.8 };

/** What Home would show for a saved MET Norway or KMA reply, with the default settings. */
export function describeReply(text: string, zone: string, at?: string): string {
  // Throws a clear message for a zone that does not exist.
  Intl.DateTimeFormat('en', { timeZone: zone });
  const reply = readReply(text);
  const first = reply.hours[0]?.time ?? NaN;
  const now = at ? parseTime(at, first, zone) : first;
  const forecast = { ...reply, fetchedAt: now, receipt: null };
  const situation: Situation = { zone, forecast, settings: defaultSettings };
  const contentFor = (day: Day): HomeContent | undefined =>
    buildHomeContent(situation, day, { now, phoneZone: zone });

  const stamp = `${dateAt(now, zone)} ${formatTime(now, zone)} in ${zone}`;
  const [today, tomorrow] = [contentFor('today'), contentFor('tomorrow')];
  if (!today) throw new Error(`The forecast does not cover the out hours as of ${stamp}.`);
  return [
    dotted(today.credit, stamp),
    ...dayLines(today),
    ...(tomorrow ? dayLines(tomorrow) : []),
    '',
    copy.home.week,
    ...today.week.map(weekLine),
  ].join('\n');
}

function readReply(text: string): Pick<Forecast, 'source' | 'hours' | 'days'> {
  return text.includes('"timeseries"')
    ? { source: 'norway', hours: readNorwayReply(text), days: [] }
    : { source: 'korea', ...toShortRange(readShortRangePage(text).rows, CENTRE_OF_KOREA) };
}

/** "2027-01-07T07:00" is read in the zone unless it has an offset; "07:00" is the reply's first. */
function parseTime(text: string, first: Instant, zone: string): Instant {
  const [, date, hour, minute, offset] =
    /^(?:(\d{4}-\d\d-\d\d)[T ])?([01]?\d|2[0-3]):([0-5]\d)(?::[\d.]+)?(Z|[+-]\d\d:\d\d)?$/.exec(
      text.trim(),
    ) ?? [];
  const on = (day: string): Instant => instantAt(day, zone, Number(hour), Number(minute));
  if (hour && date && Date.parse(date)) return offset ? Date.parse(text.trim()) : on(date);
  if (hour && !date && !offset) {
    const firstDay = dateAt(first, zone);
    return on(firstDay) >= first ? on(firstDay) : on(addDays(firstDay, 1));
  }
  throw new Error(`"${text}" is not a time. Use 07:00, 2027-01-07T07:00 or 2027-01-07T06:00Z.`);
}

function dayLines({ day, temperature, range, advice, outlook }: HomeContent): string[] {
  const bring = advice.bring.map((line) => dotted(line.title, line.reason, line.detail));
  if (outlook === 'unknown') bring.push(copy.home.rainUnknown.title);
  if (outlook === 'dry' && bring.length === 0) bring.push(copy.home.noRain.title);
  return [
    '',
    dotted(copy.calendar[day], temperature, range, advice.comparison?.text),
    `  ${advice.when}: ${dotted(advice.outfit, advice.reason)}`,
    ...advice.notes.map((note) => `  ${dotted(note.title, note.reason)}`),
    ...bring.map((line) => `  ${copy.advice.bring(line)}`),
    ...(outlook === 'over' ? [`  ${copy.home.hoursOver.title}`] : []),
  ];
}

function weekLine({ date, day, low, high, rain, outfit, condition }: WeekRow): string {
  const figures = `${low.padStart(5)}${high.padStart(5)}${(rain ?? copy.home.unknown).padStart(9)}`;
  const sky = condition ? copy.conditions[condition] : '';
  return `  ${date} ${day.padEnd(6)}${figures}  ${outfit.padEnd(18)}${sky}`;
}
