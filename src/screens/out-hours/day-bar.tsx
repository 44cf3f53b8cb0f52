import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import type { OutHours } from '@/features/settings/domain/out-hours';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

/** The 24 hours of a day, with the out hours filled in. */
export function DayBar({ hours }: Readonly<{ hours: OutHours }>): ReactElement {
  const { accent, line } = usePalette();
  return (
    <View aria-hidden style={layout.stack}>
      <View style={styles.day}>
        {Array.from({ length: 24 }, (_, hour) => {
          const isOut = hour >= hours.start && hour < hours.end;
          return (
            <View key={hour} style={[styles.hour, { backgroundColor: isOut ? accent : line }]} />
          );
        })}
      </View>
      <View style={layout.spread}>
        <Icon name="moon" tone="inkSoft" />
        <Icon name="sun" tone="inkSoft" />
        <Icon name="moon" tone="inkSoft" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: 3, marginTop: space.s },
  hour: { flex: 1, height: 28, borderRadius: space.xs },
});
