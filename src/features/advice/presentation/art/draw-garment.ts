import { weakMapMemoize } from '@reduxjs/toolkit';

import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { COSTUMES } from '@/features/advice/presentation/art/costumes';
import { PAINTS } from '@/features/advice/presentation/art/paints';
import { ARMS, bothSides } from '@/features/advice/presentation/art/pose';
import { filled, transformed, type Drawing } from '@/lib/drawing';
import type { Scheme } from '@/theme/palette';

const BACK_OF_NECK = 'M-13 128Q0 133 13 128L15 158H-15Z';

/** The very garment that the character wears, laid flat with no one in it. */
function draw(level: OutfitLevel, scheme: Scheme): Drawing {
  const { cloth, iconFrame, sleeve, torso } = COSTUMES[level](PAINTS[scheme]);
  const { size, middle } = iconFrame;
  const shapes = transformed(`translate(${size / 2} ${size / 2 - middle})`, [
    filled(BACK_OF_NECK, cloth.shade),
    ...bothSides(sleeve?.(ARMS.laidFlat) ?? []),
    ...torso,
  ]);
  return { width: size, height: size, shapes };
}

// Cutting the sleeves takes milliseconds, and there are few different drawings.
export const drawGarment = weakMapMemoize(draw);
