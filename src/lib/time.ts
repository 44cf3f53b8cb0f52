import { tzOffset } from '@date-fns/tz';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar date as YYYY-MM-DD, so dates compare as text. */
export type LocalDate = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const offsetsAtUtcMidnight = new Map<string, number>();

function lookUpOffset(zone: string, time: Instant): number {
  return tzOffset(zone, new Date(time)) * MINUTE;
}

function offsetAtUtcMidnight(zone: string, day: number): number {
  const key = zone + day;
  const offset = offsetsAtUtcMidnight.get(key) ?? lookUpOffset(zone, day * DAY);
  offsetsAtUtcMidnight.set(key, offset);
  return offset;
}

// Intl is slow on phones, so it is asked about single instants only on the day of a clock change.
function offsetAt(zone: string, time: Instant): number {
  const day = Math.floor(time / DAY);
  const offset = offsetAtUtcMidnight(zone, day);
  return offset === offsetAtUtcMidnight(zone, day + 1) ? offset : lookUpOffset(zone, time);
}

function utcDate(time: Instant): LocalDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function dateAt(time: Instant, zone: string): LocalDate {
  return utcDate(time + offsetAt(zone, time));
}

/** What a wall clock in the zone shows, in minutes from 00:00. */
export function wallMinutesAt(time: Instant, zone: string): number {
  return Math.floor(((time + offsetAt(zone, time)) % DAY) / MINUTE);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDate(Date.parse(date) + days * DAY);
}

/**
 * The instant at which the zone's clocks show this time; hour 24 is the next midnight.
 * A repeated time gives its first instant, and a skipped one moves on with the clocks.
 */
export function instantAt(date: LocalDate, zone: string, hour: number, minute = 0): Instant {
  const wall = Date.parse(date) + hour * HOUR + minute * MINUTE;
  const byOldOffset = wall - offsetAt(zone, wall - DAY);
  const byNewOffset = wall - offsetAt(zone, wall + DAY);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const showsWall = (time: Instant): boolean => time + offsetAt(zone, time) === wall;
  return [byOldOffset, byNewOffset].find(showsWall) ?? byOldOffset;
}

/** The last full hour by the zone's clocks, which in some zones is not a full hour in UTC. */
export function startOfHour(time: Instant, zone: string): Instant {
  return time - ((time + offsetAt(zone, time)) % HOUR);
}
