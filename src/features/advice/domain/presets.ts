import { isSameOutHours, type OutHours } from '@/features/settings/domain/out-hours';

const SHIFT_HOURS = 3;

export type Preset = Readonly<{ kind: 'homeEarly' | 'outLate' | 'usual'; hours: OutHours }>;

/** One-tap changes to today's hours, less any that would change nothing or make no sense. */
export function presetsFor(today: OutHours, usual: OutHours): Preset[] {
  const { start } = today;
  const early = Math.max(usual.end - SHIFT_HOURS, start + 1);
  const late = Math.min(usual.end + SHIFT_HOURS, 24);
  const presets: Preset[] = [];
  if (early < usual.end) presets.push({ kind: 'homeEarly', hours: { start, end: early } });
  if (late > Math.max(usual.end, start))
    presets.push({ kind: 'outLate', hours: { start, end: late } });
  presets.push({ kind: 'usual', hours: usual });
  return presets.filter(({ hours }) => !isSameOutHours(hours, today));
}
