import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Rule } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import type { Day } from '@/features/advice/domain/situation';
import { ConditionIcon } from '@/features/forecast/presentation/condition-icon';
import { copy } from '@/localization/copy';
import { spoken } from '@/localization/format';
import type { HourColumn } from '@/screens/home/content/hour-columns';
import { CHART_HEIGHT, HourlyChart } from '@/screens/home/hourly-chart';
import { space, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

const HOUR_WIDTH = 46;
const HALF_HOUR_ZONE_WIDTH = 60;
const ICON_SIZE = 28;

type Props = Readonly<{ day: Day; hours: readonly HourColumn[] }>;

export function HourlyCard({ day, hours }: Props): ReactElement {
  const palette = usePalette();
  // Measured, because Android enlarges small text more than its font scale says.
  const [lineHeight, setLineHeight] = useState<number>(typeScale.fine.lineHeight);
  const textScale = lineHeight / typeScale.fine.lineHeight;
  const hasMinutes = hours.some(({ time }) => time.includes(':'));
  const width = (hasMinutes ? HALF_HOUR_ZONE_WIDTH : HOUR_WIDTH) * Math.max(1, textScale);
  const scroller = useRef<ScrollView>(null);

  // Tomorrow opens an hour before heading out, not at midnight.
  const firstShown = day === 'today' ? 0 : Math.max(0, hours.findIndex(({ isOut }) => isOut) - 1);
  useEffect(() => {
    scroller.current?.scrollTo({ x: firstShown * width, animated: false });
  }, [firstShown, width]);

  return (
    <Card isFlush>
      <View style={styles.table}>
        <RowLabels onLineHeight={setLineHeight} />
        <ScrollView
          ref={scroller}
          horizontal
          role="list"
          aria-label={copy.home.hourly}
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
        >
          {hours.map((hour, index) => (
            <Column key={index} hour={hour} width={width} />
          ))}
          <View aria-hidden style={[styles.chart, { bottom: space.m + lineHeight }]}>
            <HourlyChart points={hours.map(({ point }) => point)} hourWidth={width} />
          </View>
        </ScrollView>
      </View>
      <Rule />
      <View aria-hidden style={[layout.tightRow, styles.key]}>
        <View
          style={[
            styles.swatch,
            { backgroundColor: palette.accentWash, borderColor: palette.outline },
          ]}
        />
        <Type as="fine" tone="inkSoft">
          {copy.home.shaded}
        </Type>
      </View>
    </Card>
  );
}

/** Stacked from the bottom with the columns' own line heights, so the rows line up. */
function RowLabels({
  onLineHeight,
}: Readonly<{ onLineHeight: (height: number) => void }>): ReactElement {
  const { temp, feels, rain } = copy.home.rows;
  return (
    <View aria-hidden style={[styles.column, styles.labels, { borderColor: usePalette().line }]}>
      <Type as="fine" tone="warmth" style={styles.tempLabel}>
        {temp}
      </Type>
      <Type as="fine" tone="inkSoft" style={styles.feelsLabel}>
        {feels}
      </Type>
      <View style={styles.rainIcon}>
        <Icon name="droplet" size={16} tone="rain" />
      </View>
      <Type
        as="fine"
        tone="rain"
        onLayout={({ nativeEvent }) => onLineHeight(nativeEvent.layout.height)}
      >
        {rain}
      </Type>
    </View>
  );
}

function Column({ hour, width }: Readonly<{ hour: HourColumn; width: number }>): ReactElement {
  const { point, time, temperature, feelsLike, rain, isOut } = hour;
  const { accentWash } = usePalette();
  const label = spoken(
    `${time}: ${temperature}`,
    point.symbol !== null && copy.conditions[point.symbol],
    copy.advice.feelsLike(feelsLike),
    copy.home.spokenRain(rain && copy.millimetres(rain)),
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      style={[styles.column, { width }, isOut && { backgroundColor: accentWash }]}
    >
      <Type as="fine" tone="inkSoft">
        {time}
      </Type>
      <View style={styles.icon}>
        {point.symbol && (
          <ConditionIcon condition={point.symbol} isNight={point.isNight} size={ICON_SIZE} />
        )}
      </View>
      <Type as="strong" tone="warmth">
        {temperature}
      </Type>
      <Type as="small" tone="inkSoft">
        {feelsLike}
      </Type>
      <Type as="fine" tone={point.precipMm ? 'rain' : 'inkSoft'} style={styles.rain}>
        {rain ?? copy.home.unknown}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', paddingVertical: space.m },
  table: { flexDirection: 'row' },
  labels: { justifyContent: 'flex-end', paddingHorizontal: 10, borderRightWidth: 1 },
  tempLabel: { lineHeight: typeScale.strong.lineHeight },
  feelsLabel: { lineHeight: typeScale.small.lineHeight },
  rainIcon: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  key: { paddingHorizontal: space.l, paddingVertical: 10 },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 3 },
  icon: { height: ICON_SIZE, marginVertical: space.xs },
  // The chart lies over this gap, across all the columns.
  rain: { marginTop: CHART_HEIGHT },
  chart: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
