import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Rule } from '@/components/ui/card';
import { Type } from '@/components/ui/type';
import type { Day } from '@/features/advice/domain/situation';
import { ConditionIcon } from '@/features/forecast/presentation/condition-icon';
import { copy } from '@/localization/copy';
import { spoken } from '@/localization/format';
import type { HourColumn } from '@/screens/home/content/hour-columns';
import { CHART_HEIGHT, ChartLegend, HourlyChart } from '@/screens/home/hourly-chart';
import { space, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

const HOUR_WIDTH = 52;
const HALF_HOUR_ZONE_WIDTH = 62;
const ICON_SIZE = 28;

type Props = Readonly<{ day: Day; hours: readonly HourColumn[] }>;

export function HourlyCard({ day, hours }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasMinutes = hours.some(({ time }) => time.includes(':'));
  const width = (hasMinutes ? HALF_HOUR_ZONE_WIDTH : HOUR_WIDTH) * Math.max(1, fontScale);
  const scroller = useRef<ScrollView>(null);

  // Tomorrow opens an hour before heading out, not at midnight.
  const firstShown = day === 'today' ? 0 : Math.max(0, hours.findIndex(({ isOut }) => isOut) - 1);
  useEffect(() => {
    scroller.current?.scrollTo({ x: firstShown * width, animated: false });
  }, [firstShown, width]);

  return (
    <Card isFlush>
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
        <View
          aria-hidden
          style={[styles.chart, { bottom: space.m + typeScale.fine.lineHeight * fontScale }]}
        >
          <HourlyChart points={hours.map(({ point }) => point)} hourWidth={width} />
        </View>
      </ScrollView>
      <Rule />
      <ChartLegend />
    </Card>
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
  icon: { height: ICON_SIZE, marginVertical: space.xs },
  // The chart lies over this gap, across all the columns.
  rain: { marginTop: CHART_HEIGHT },
  chart: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
