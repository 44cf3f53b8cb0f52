import fc from 'fast-check';

import { presetsFor } from '@/features/advice/domain/presets';
import { isValidOutHours } from '@/features/settings/domain/out-hours';

const usual = { start: 8, end: 19 };

test('offers three hours either way, and a way back once today differs', () => {
  expect(presetsFor(usual, usual)).toEqual([
    { kind: 'homeEarly', hours: { start: 8, end: 16 } },
    { kind: 'outLate', hours: { start: 8, end: 22 } },
  ]);
  expect(presetsFor({ start: 8, end: 16 }, usual).map(({ kind }) => kind)).toEqual([
    'outLate',
    'usual',
  ]);
});

test('every preset can be saved', () => {
  const hours = fc.record({ start: fc.nat(23), end: fc.nat(24) }).filter(isValidOutHours);
  fc.assert(
    fc.property(hours, hours, (a, b) =>
      presetsFor(a, b).every((preset) => isValidOutHours(preset.hours)),
    ),
  );
});
