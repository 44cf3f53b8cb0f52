import { OUTFIT_LEVELS, type OutfitLevel } from '@/features/advice/domain/outfit-level';
import { drawCharacter } from '@/features/advice/presentation/art/draw-character';
import { drawGarment } from '@/features/advice/presentation/art/draw-garment';
import { CONDITIONS, type Condition } from '@/features/forecast/domain/condition';
import { drawCondition } from '@/features/forecast/presentation/condition-drawings';
import { toSvgText, type Drawing } from '@/lib/drawing';
import { copy } from '@/localization/copy';
import { corner } from '@/theme/metrics';
import { palettes, type Scheme } from '@/theme/palette';

const WIDTH = 1600;
const PANEL_HEIGHT = 880;
const MARGIN = 40;
const LAST_SPACE = / (?=\S+$)/;

function moved(x: number, y: number, content: string): string {
  return `<g transform="translate(${x} ${y})">${content}</g>`;
}

function centred(drawing: Drawing, top: number, height: number): string {
  const scale = height / drawing.height;
  const scaled = `<g transform="scale(${scale})">${toSvgText(drawing)}</g>`;
  return moved((-drawing.width * scale) / 2, top, scaled);
}

function label(words: string, baseline: number, size: number): string {
  return `<text y="${baseline}" font-size="${size}" text-anchor="middle">${words}</text>`;
}

function row(top: number, margin: number, cells: readonly string[]): string {
  const step = (WIDTH - 2 * margin) / cells.length;
  return cells.map((cell, index) => moved(margin + step * (index + 0.5), top, cell)).join('');
}

function outfitCell(level: OutfitLevel, scheme: Scheme): string {
  return [
    centred(drawCharacter(level, false, scheme), 0, 240),
    centred(drawCharacter(level, true, scheme), 252, 240),
    centred(drawGarment(level, scheme), 508, 76),
    label(copy.outfits[level].name, 614, 19),
  ].join('');
}

function conditionCell(condition: Condition, scheme: Scheme): string {
  const lines = copy.conditions[condition].split(LAST_SPACE);
  return [
    centred(drawCondition(condition, false, scheme), 0, 48),
    centred(drawCondition(condition, true, scheme), 56, 48),
    ...lines.map((words, index) => label(words, 126 + 16 * index, 13)),
  ].join('');
}

function panel(scheme: Scheme): string {
  const { page, card, line, ink } = palettes[scheme];
  const outfits = OUTFIT_LEVELS.map((level) => outfitCell(level, scheme));
  const conditions = CONDITIONS.map((condition) => conditionCell(condition, scheme));
  return `<rect width="${WIDTH}" height="${PANEL_HEIGHT}" fill="${page}"/>
    <rect x="${MARGIN}" y="666" width="${WIDTH - 2 * MARGIN}" height="178" rx="${corner.card}" fill="${card}" stroke="${line}"/>
    <g fill="${ink}">${row(24, MARGIN, outfits)}${row(684, MARGIN + 12, conditions)}</g>`;
}

/** Every outfit, garment and condition, in the light theme above the dark one. */
export function artSheet(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${2 * PANEL_HEIGHT}">
    ${panel('light')}${moved(0, PANEL_HEIGHT, panel('dark'))}
  </svg>`;
}
