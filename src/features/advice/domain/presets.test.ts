import fc from 'fast-check';

import { listPresets } from '@/features/advice/domain/presets';
import { isValidOutHours } from '@/features/settings/domain/out-hours';

const usual = { start: 8, end: 19 };

test('offers three hours either way, and a way back once today differs', () => {
  expect(listPresets(usual, usual, 7)).toEqual([
    { kind: 'homeEarly', hours: { start: 8, end: 16 } },
    { kind: 'outLate', hours: { start: 8, end: 22 } },
  ]);
  expect(listPresets({ start: 8, end: 16 }, usual, 7).map(({ kind }) => kind)).toEqual([
    'outLate',
    'usual',
  ]);
});

test('after the out hours, the only preset ends after the current hour', () => {
  expect(listPresets(usual, usual, 22)).toEqual([
    { kind: 'outLate', hours: { start: 8, end: 24 } },
  ]);
});

test('every preset can be saved', () => {
  const hours = fc.record({ start: fc.nat(23), end: fc.nat(24) }).filter(isValidOutHours);
  fc.assert(
    fc.property(hours, hours, fc.nat(23), (today, usualHours, currentHour) =>
      listPresets(today, usualHours, currentHour).every((preset) => isValidOutHours(preset.hours)),
    ),
  );
});
