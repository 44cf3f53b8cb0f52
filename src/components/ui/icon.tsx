import type { ReactElement } from 'react';

import { drawIcon, type IconName } from '@/components/ui/icon-drawings';
import { Picture } from '@/components/ui/picture';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ name: IconName; size?: number; tone?: Tone }>;

export function Icon({ name, size = 20, tone = 'ink' }: Props): ReactElement {
  const palette = usePalette();
  return <Picture drawing={drawIcon(name, palette[tone])} height={size} />;
}
