import { CONDITIONS } from '@/features/forecast/domain/condition';
import { drawCondition } from '@/features/forecast/presentation/condition-drawings';
import { toSvgText } from '@/lib/drawing';

const svg = (condition, isNight) => toSvgText(drawCondition(condition, isNight, 'light'));

test.each([
  ['day', false],
  ['night', true],
])('no two conditions look alike by %s', (_, isNight) => {
  expect(new Set(CONDITIONS.map((condition) => svg(condition, isNight))).size).toBe(
    CONDITIONS.length,
  );
});

test('night changes only the conditions that show the sun', () => {
  expect(CONDITIONS.filter((condition) => svg(condition, true) !== svg(condition, false))).toEqual([
    'clear',
    'fair',
    'partlyCloudy',
    'mostlyCloudy',
    'rainShowers',
    'sleetShowers',
    'snowShowers',
  ]);
});
