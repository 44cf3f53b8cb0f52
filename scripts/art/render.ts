import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { brandImages } from './brand';

for (const [file, svg] of brandImages()) {
  writeFileSync(file, new Resvg(svg).render().asPng());
}
