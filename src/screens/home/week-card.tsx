import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Type } from '@/components/ui/type';
import { GarmentIcon } from '@/features/advice/presentation/garment-icon';
import { ConditionIcon } from '@/features/forecast/presentation/condition-icon';
import { copy } from '@/localization/copy';
import { spoken } from '@/localization/format';
import type { WeekRow } from '@/screens/home/content/week-rows';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

const STACK_ABOVE_SCALE = 1.5;

export function WeekCard({ week }: Readonly<{ week: readonly WeekRow[] }>): ReactElement {
  return (
    <Card isFlush role="list" aria-label={copy.home.week}>
      {week.map((row, index) => (
        <Row key={row.date} row={row} isFirst={index === 0} />
      ))}
    </Card>
  );
}

function Row({ row, isFirst }: Readonly<{ row: WeekRow; isFirst: boolean }>): ReactElement {
  const { day, level, outfit, condition, low, high, rain, bar } = row;
  const palette = usePalette();
  const isStacked = useWindowDimensions().fontScale > STACK_ABOVE_SCALE;
  const label = spoken(
    `${day}: ${outfit}`,
    condition && copy.conditions[condition],
    copy.home.spokenRange(low, high),
    copy.home.spokenRain(rain),
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      style={[
        styles.row,
        isStacked && styles.stacked,
        !isFirst && styles.ruled,
        { borderColor: palette.line },
      ]}
    >
      <View style={styles.outfit}>
        <GarmentIcon level={level} size={32} />
        <View style={styles.words}>
          <Type as="strong">{day}</Type>
          <Type as="fine" tone="inkSoft">
            {outfit}
          </Type>
        </View>
        <View style={styles.sky}>
          {condition && <ConditionIcon condition={condition} size={26} />}
          <Type as="fine" tone={parseFloat(rain ?? '') > 0 ? 'rain' : 'inkSoft'}>
            {rain ?? copy.home.unknown}
          </Type>
        </View>
      </View>
      <View style={styles.range}>
        <Type as="small" tone="inkSoft" style={styles.degrees}>
          {low}
        </Type>
        <View style={[styles.track, { backgroundColor: palette.line }]}>
          <View style={{ flexGrow: bar.from }} />
          <View
            style={[styles.bar, { flexGrow: bar.to - bar.from, backgroundColor: palette.accent }]}
          />
          <View style={{ flexGrow: 1 - bar.to }} />
        </View>
        <Type as="smallStrong" style={styles.degrees}>
          {high}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  stacked: { flexDirection: 'column' },
  ruled: { borderTopWidth: 1 },
  outfit: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, marginLeft: space.s },
  sky: { minWidth: 44, alignItems: 'center' },
  range: { minWidth: '38%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  degrees: { minWidth: 28, textAlign: 'center' },
  track: { flex: 1, minWidth: space.l, flexDirection: 'row', borderRadius: corner.round },
  bar: { minWidth: 6, height: 6, borderRadius: corner.round },
});
