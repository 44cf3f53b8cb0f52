import { OUTFIT_LEVELS } from '@/features/advice/domain/outfit-level';
import { drawCharacter } from '@/features/advice/presentation/art/draw-character';
import { toSvgText } from '@/lib/drawing';

const everyPose = OUTFIT_LEVELS.flatMap((level) => [
  drawCharacter(level, false, 'light'),
  drawCharacter(level, true, 'light'),
]);

test('each outfit has its own picture, with the umbrella and without', () => {
  expect(new Set(everyPose.map(toSvgText)).size).toBe(16);
});

test('the canvas is always 3:4, so new advice never moves the layout', () => {
  expect(new Set(everyPose.map(({ width, height }) => width / height))).toEqual(new Set([3 / 4]));
});
