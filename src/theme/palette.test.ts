import { palettes } from '@/theme/palette';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(['light', 'dark'])('%s text keeps a contrast of 4.5 on every ground', (scheme) => {
  const faint = [];
  for (const text of ['ink', 'inkSoft', 'accent', 'rain', 'warmth', 'warning', 'danger']) {
    for (const ground of ['page', 'card', 'accentWash', 'warmthWash', 'warningWash']) {
      const ratio = luminance(palettes[scheme][text]) / luminance(palettes[scheme][ground]);
      if (Math.max(ratio, 1 / ratio) < 4.5) faint.push(`${text} on ${ground}`);
    }
  }
  expect(faint).toEqual([]);
});
