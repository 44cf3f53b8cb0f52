import type { ReactElement } from 'react';

import { Picture } from '@/components/ui/picture';
import type { OutfitLevel } from '@/features/advice/domain/outfit-level';
import { drawGarment } from '@/features/advice/presentation/art/draw-garment';
import { useScheme } from '@/theme/scheme-context';

type Props = Readonly<{ level: OutfitLevel; size: number; testID?: string }>;

export function GarmentIcon({ level, size, testID }: Props): ReactElement {
  const scheme = useScheme();
  return <Picture drawing={drawGarment(level, scheme)} height={size} testID={testID} />;
}
