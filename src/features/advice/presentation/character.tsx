import type { ReactElement } from 'react';

import { Picture } from '@/components/ui/picture';
import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { drawCharacter } from '@/features/advice/presentation/art/draw-character';
import { useScheme } from '@/theme/scheme-context';

type Props = Readonly<{
  level: OutfitLevel;
  hasUmbrella: boolean;
  height: number;
  testID?: string;
}>;

export function Character({ level, hasUmbrella, height, testID }: Props): ReactElement {
  const scheme = useScheme();
  const drawing = drawCharacter(level, hasUmbrella, scheme);
  return <Picture drawing={drawing} height={height} testID={testID} />;
}
