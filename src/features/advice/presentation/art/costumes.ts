import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { paddedCoat, trenchCoat, woolCoat } from '@/features/advice/presentation/art/coats';
import { cardigan, lightJacket } from '@/features/advice/presentation/art/light-layers';
import type { Paints } from '@/features/advice/presentation/art/paints';
import type { Costume } from '@/features/advice/presentation/art/tailoring';
import { longSleeve, sleeveless, tShirt } from '@/features/advice/presentation/art/tops';

export const COSTUMES: Readonly<Record<OutfitLevel, (paints: Paints) => Costume>> = {
  1: paddedCoat,
  2: woolCoat,
  3: trenchCoat,
  4: lightJacket,
  5: cardigan,
  6: longSleeve,
  7: tShirt,
  8: sleeveless,
};
