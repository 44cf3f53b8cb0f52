import { isSameOutHours, type OutHours } from '@/features/settings/domain/out-hours';

const SHIFT_HOURS = 3;

export type Preset = Readonly<{ kind: 'homeEarly' | 'outLate' | 'usual'; hours: OutHours }>;

/** One-tap replacements for `today`, omitting any that equal it. */
export function listPresets(today: OutHours, usual: OutHours, currentHour: number): Preset[] {
  const { start } = today;
  const earlyEnd = Math.max(usual.end - SHIFT_HOURS, start + 1);
  // After the usual end, the extension counts from `currentHour`, so that it ends in the future.
  const lateEnd = Math.min(Math.max(usual.end, currentHour) + SHIFT_HOURS, 24);

  const presets: Preset[] = [];
  if (earlyEnd < usual.end && currentHour < today.end) {
    presets.push({ kind: 'homeEarly', hours: { start, end: earlyEnd } });
  }
  if (lateEnd > Math.max(usual.end, start)) {
    presets.push({ kind: 'outLate', hours: { start, end: lateEnd } });
  }
  presets.push({ kind: 'usual', hours: usual });
  return presets.filter(({ hours }) => !isSameOutHours(hours, today));
}
