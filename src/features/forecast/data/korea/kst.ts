import { dateAt, instantAt, wallMinutesAt, type Instant, type LocalDate } from '@/lib/time';

/** The services speak Korea Standard Time, wherever the phone is. */
const ZONE = 'Asia/Seoul';

export function kstDate(time: Instant): LocalDate {
  return dateAt(time, ZONE);
}

/** Hour 24 is the next midnight. */
export function kstInstant(date: LocalDate, hour: number): Instant {
  return instantAt(date, ZONE, hour);
}

export function kstHour(time: Instant): number {
  return Math.floor(wallMinutesAt(time, ZONE) / 60);
}

/** A whole hour as KMA writes it: YYYYMMDD and HHmm. */
export function kstStamp(time: Instant): Readonly<{ date: string; time: string }> {
  return {
    date: kstDate(time).replace(/-/g, ''),
    time: `${kstHour(time)}00`.padStart(4, '0'),
  };
}
