import { weakMapMemoize } from '@reduxjs/toolkit';

import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import {
  bareArm,
  bareLegs,
  fist,
  neckAndChest,
  restingHand,
  wavingHand,
} from '@/features/advice/presentation/art/body';
import { COSTUMES } from '@/features/advice/presentation/art/costumes';
import { head } from '@/features/advice/presentation/art/head';
import type { Limb } from '@/features/advice/presentation/art/limb';
import { PAINTS } from '@/features/advice/presentation/art/paints';
import { ARMS, mirrored } from '@/features/advice/presentation/art/pose';
import { openUmbrella } from '@/features/advice/presentation/art/umbrella';
import { filled, oval, transformed, type Drawing, type Shape } from '@/lib/drawing';
import { palettes, type Scheme } from '@/theme/palette';

const WIDTH = 300;
const HEIGHT = 400;

// The shoulders and the head tip opposite ways, which keeps the figure from standing to attention.
const SHOULDER_TILT = 'rotate(-2 0 215)';
const HEAD_TILT = 'translate(-1 3) rotate(6 0 116)';
const UMBRELLA_GRIP = 'translate(87 166) rotate(-24)';

function draw(level: OutfitLevel, hasUmbrella: boolean, scheme: Scheme): Drawing {
  const paints = PAINTS[scheme];
  const { skin } = paints;
  const { sleeve, torso, legwear, hat = [] } = COSTUMES[level](paints);
  const dressed = (arm: Limb, hand: readonly Shape[]): Shape[] => [
    ...bareArm(arm, skin),
    ...hand,
    ...(sleeve?.(arm) ?? []),
  ];

  const raisedArm = hasUmbrella
    ? dressed(ARMS.holding, transformed(UMBRELLA_GRIP, [...openUmbrella(paints), ...fist(skin)]))
    : dressed(ARMS.waving, wavingHand(ARMS.waving, skin));

  const upperBody = [
    ...neckAndChest(skin),
    ...raisedArm,
    ...mirrored(dressed(ARMS.resting, restingHand(ARMS.resting, skin))),
    ...torso,
    ...transformed(HEAD_TILT, [...head(paints), ...hat]),
  ];

  const shapes = transformed(`translate(${WIDTH / 2} 0)`, [
    filled(oval(3, 210, 142), palettes[scheme].accentWash),
    filled(oval(9, 386, 74, 8), palettes[scheme].line),
    ...bareLegs(skin),
    ...legwear(),
    ...transformed(SHOULDER_TILT, upperBody),
  ]);
  return { width: WIDTH, height: HEIGHT, shapes };
}

// Cutting the sleeves takes milliseconds, and there are few different drawings.
export const drawCharacter = weakMapMemoize(draw);
