import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';

export type CaptionedProps = Readonly<{ title: string; caption?: string }>;

/** A title over a quieter line, filling the rest of a row. */
export function Captioned({ title, caption }: CaptionedProps): ReactElement {
  return (
    <View style={layout.fill}>
      <Type as="strong">{title}</Type>
      {caption ? (
        <Type as="small" tone="inkSoft">
          {caption}
        </Type>
      ) : null}
    </View>
  );
}
