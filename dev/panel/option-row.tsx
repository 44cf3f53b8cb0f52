import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import { TAP_SIZE } from '@/theme/metrics';

type Option = Readonly<{ label: string; isChosen?: boolean; onPress: () => void }>;

export function OptionRow({
  title,
  options,
}: Readonly<{ title: string; options: Option[] }>): ReactElement {
  return (
    <View style={layout.stack}>
      <Type as="kicker" tone="inkSoft">
        {title}
      </Type>
      <View style={styles.options}>
        {options.map(({ label, isChosen, onPress }) => (
          <Button
            key={label}
            label={label}
            look={isChosen ? 'main' : 'soft'}
            onPress={onPress}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { minHeight: TAP_SIZE, paddingHorizontal: 10 },
});
