import { readFileSync } from 'node:fs';

import { palettes } from '@/theme/palette';

type Layout = Readonly<{
  size: number;
  /** How much of the image's width the mark's square takes. */
  share: number;
  /** The colour of the mark's lines. */
  ink: string;
  /** Android tints these icons, which would merge a fill with the lines round it. */
  isLineOnly?: boolean;
  tile?: 'square' | 'rounded';
}>;

const { light, dark } = palettes;
const WHITE = '#FFFFFF';

// Android may crop an adaptive icon to a circle 61% as wide as the image.
const ADAPTIVE_SHARE = 0.5;

const LAYOUTS: Readonly<Record<string, Layout>> = {
  'assets/icon.png': { size: 1024, share: 0.74, ink: light.page, tile: 'square' },
  'assets/adaptive-icon.png': { size: 1024, share: ADAPTIVE_SHARE, ink: light.page },
  'assets/monochrome-icon.png': { size: 1024, share: ADAPTIVE_SHARE, ink: WHITE, isLineOnly: true },
  'assets/splash-light.png': { size: 1024, share: 0.8, ink: light.ink },
  'assets/splash-dark.png': { size: 1024, share: 0.8, ink: dark.ink },
  'assets/notification-icon.png': { size: 96, share: 0.96, ink: WHITE, isLineOnly: true },
  'assets/favicon.png': { size: 96, share: 0.82, ink: light.page, tile: 'rounded' },
};

function layOut(mark: string, { size, share, ink, isLineOnly, tile }: Layout): string {
  const inked = mark.replace(light.ink, ink);
  const art = isLineOnly ? inked.replace(/fill="#\w+"/g, 'fill="none"') : inked;
  const margin = 50 * (1 - share);
  const corner = tile === 'rounded' ? 22 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${tile ? light.ink : 'none'}"/>
    <g transform="translate(${margin} ${margin}) scale(${share})">${art}</g>
  </svg>`;
}

/** Each brand image's file, with its SVG text. */
export function brandImages(): [file: string, svg: string][] {
  const mark = readFileSync('assets/brand/mark.svg', 'utf8');
  return Object.entries(LAYOUTS).map(([file, layout]) => [file, layOut(mark, layout)]);
}
