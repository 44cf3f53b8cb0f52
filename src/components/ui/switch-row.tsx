import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { Captioned, type CaptionedProps } from '@/components/ui/captioned';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { usePalette } from '@/theme/scheme-context';

type Props = CaptionedProps & Readonly<{ isOn: boolean; onChange: (isOn: boolean) => void }>;

export function SwitchRow({ title, caption, isOn, onChange }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={layout.row}>
      {/* The words widen the target for a thumb; keyboards and screen readers use the switch. */}
      <Tap
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={[layout.row, layout.fill]}
      >
        <Captioned title={title} caption={caption} />
      </Tap>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.switchedOn }}
        thumbColor={palette.thumb}
        // The browser's switch names the thumb's colour while on separately.
        {...{ activeThumbColor: palette.thumb }}
      />
    </View>
  );
}
