import type { ReactElement } from 'react';

import { Captioned, type CaptionedProps } from '@/components/ui/captioned';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';

type Props = CaptionedProps & Readonly<{ leavesApp?: boolean; onPress: () => void }>;

export function LinkRow({ title, caption, leavesApp, onPress }: Props): ReactElement {
  return (
    <Tap role={leavesApp ? 'link' : 'button'} onPress={onPress} style={layout.row}>
      <Captioned title={title} caption={caption} />
      <Icon name={leavesApp ? 'external' : 'forward'} tone="inkSoft" />
    </Tap>
  );
}
