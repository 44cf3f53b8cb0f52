import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PEN, type Drawing } from '@/lib/drawing';

type Props = Readonly<{ drawing: Drawing; height: number; testID?: string }>;

/** Screen readers skip it, so the text or control beside it must carry the meaning. */
export function Picture({ drawing, height, testID }: Props): ReactElement {
  const size = { width: (height * drawing.width) / drawing.height, height };
  return (
    <View aria-hidden style={size} testID={testID}>
      <Svg {...size} {...PEN} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {drawing.shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
