import { Resvg } from '@resvg/resvg-js';

import { OUTFIT_LEVELS } from '@/features/advice/domain/outfit-level';
import { drawCharacter } from '@/features/advice/presentation/art/draw-character';
import { drawGarment } from '@/features/advice/presentation/art/draw-garment';
import { CONDITIONS } from '@/features/forecast/domain/condition';
import { drawCondition } from '@/features/forecast/presentation/condition-drawings';
import { toSvgText } from '@/lib/drawing';

function paintedPixels(svg) {
  const options = { font: { loadSystemFonts: false }, fitTo: { mode: 'height', value: 400 } };
  const { pixels, width, height } = new Resvg(svg, options).render();
  const count = { inside: 0, onEdge: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const isEdge = x === 0 || y === 0 || x === width - 1 || y === height - 1;
      if (pixels[4 * (y * width + x) + 3] > 0) count[isEdge ? 'onEdge' : 'inside']++;
    }
  }
  return count;
}

test.each([
  ...OUTFIT_LEVELS.flatMap((level) => [
    [`outfit ${level}`, drawCharacter(level, false, 'light')],
    [`outfit ${level} with the umbrella`, drawCharacter(level, true, 'dark')],
    [`garment ${level}`, drawGarment(level, 'light')],
  ]),
  ...CONDITIONS.flatMap((condition) => [
    [`${condition} by day`, drawCondition(condition, false, 'light')],
    [`${condition} by night`, drawCondition(condition, true, 'dark')],
  ]),
])('%s renders from its SVG text, with nothing cut off', (_, drawing) => {
  const svg = toSvgText(drawing);
  const { inside, onEdge } = paintedPixels(svg);

  expect(svg).not.toMatch(/NaN|undefined|Infinity/);
  expect(inside).toBeGreaterThan(0);
  expect(onEdge).toBe(0);
});
