import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { brandImages } from './brand';
import { artSheet } from './sheet';

// With no system fonts, every machine renders the same images.
const font = {
  loadSystemFonts: false,
  fontFiles: [require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf')],
};

function writePng(file: string, svg: string): void {
  const png = new Resvg(svg, { font }).render().asPng();
  writeFileSync(file, png);
  console.log(`${file} (${Math.ceil(png.length / 1000)} KB)`);
}

for (const [file, svg] of brandImages()) writePng(file, svg);
writePng('docs/images/art-sheet.png', artSheet());
