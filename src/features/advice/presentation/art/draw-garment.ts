import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { COSTUMES } from '@/features/advice/presentation/art/costumes';
import { PAINTS } from '@/features/advice/presentation/art/paints';
import { ARMS, bothSides } from '@/features/advice/presentation/art/pose';
import { filled, transformed, type Drawing } from '@/lib/drawing';
import type { Scheme } from '@/theme/palette';

const BACK_OF_NECK = 'M-13 127Q0 131 13 127L15 156H-15Z';

export function drawGarment(level: OutfitLevel, scheme: Scheme): Drawing {
  const { cloth, span, sleeve, torso } = COSTUMES[level](PAINTS[scheme]);
  const [top, bottom] = span;
  const size = Math.max(bottom - top + 8, 156);
  const shapes = transformed(`translate(${size / 2} ${(size - top - bottom) / 2})`, [
    filled(BACK_OF_NECK, cloth.shade),
    ...bothSides(sleeve?.(ARMS.laidFlat) ?? []),
    ...torso,
  ]);
  return { width: size, height: size, shapes };
}
