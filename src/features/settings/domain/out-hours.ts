/** Whole hours at the place: 8 to 19 is the time from 08:00 to 19:00. */
export type OutHours = Readonly<{ start: number; end: number }>;

export function isValidOutHours({ start, end }: OutHours): boolean {
  return start >= 0 && end > start && end <= 24;
}

export function isSameOutHours(a: OutHours, b: OutHours): boolean {
  return a.start === b.start && a.end === b.end;
}
