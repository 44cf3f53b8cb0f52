import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { PEN, type Drawing } from '@/lib/drawing';

type Props = Readonly<{ drawing: Drawing; height: number; testID?: string }>;

/** Screen readers skip it, so the text or control beside it must carry the meaning. */
export function Picture({ drawing, height, testID }: Props): ReactElement {
  const size = { width: (height * drawing.width) / drawing.height, height };
  return (
    <View aria-hidden style={size} testID={testID}>
      <Svg {...size} {...PEN} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {runsOf(drawing).map(({ transform, paths }, index) =>
          transform ? (
            <G key={index} transform={transform}>
              {paths}
            </G>
          ) : (
            paths
          ),
        )}
      </Svg>
    </View>
  );
}

type Run = { transform?: string; paths: ReactElement[] };

/** Neighbours with one transform share a group, since a phone parses each transform in JavaScript. */
function runsOf({ shapes }: Drawing): Run[] {
  const runs: Run[] = [];
  shapes.forEach(({ transform, ...shape }, index) => {
    const path = <Path key={index} {...shape} />;
    const run = runs.at(-1);
    if (run && run.transform === transform) run.paths.push(path);
    else runs.push({ transform, paths: [path] });
  });
  return runs;
}
