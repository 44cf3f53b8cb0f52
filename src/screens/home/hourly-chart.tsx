import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { copy } from '@/localization/copy';
import { space } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/scheme-context';

export const CHART_HEIGHT = 92;
const CURVE = { top: 10, height: 46 };
const BAR = { width: 16, tallest: 28, shortest: 3 };
/** Keeps a steady day's curve flat, where the scale would otherwise magnify it. */
const LEAST_SPREAD_C = 6;
const TALLEST_BAR_MM = 4;

type Series = keyof typeof copy.home.legend;

function seriesStyles(palette: Palette): Record<Series, PathProps> {
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return {
    temp: { ...line, stroke: palette.warmth, strokeWidth: 2.5 },
    feels: { ...line, stroke: palette.inkSoft, strokeWidth: 1.5, strokeDasharray: [2, 4] },
    rain: { fill: palette.rain },
    out: { fill: palette.accentWash, stroke: palette.line },
  };
}

type Props = Readonly<{ points: readonly HourlyPoint[]; hourWidth: number }>;

export function HourlyChart({ points, hourWidth }: Props): ReactElement {
  const series = seriesStyles(usePalette());
  const all = points.flatMap((point) => [point.tempC, point.feelsLikeC]);
  const middle = (Math.min(...all) + Math.max(...all)) / 2;
  const spread = Math.max(LEAST_SPREAD_C, Math.max(...all) - Math.min(...all));
  const x = (index: number): number => (index + 0.5) * hourWidth;
  const y = (tempC: number): number => CURVE.top + (0.5 - (tempC - middle) / spread) * CURVE.height;

  const curve = (field: 'tempC' | 'feelsLikeC'): string =>
    `M${points.map((point, index) => `${x(index)} ${y(point[field]).toFixed(1)}`).join('L')}`;
  const bars = points.map(({ precipMm }, index) => {
    if (!precipMm) return '';
    // The square root keeps a drizzle visible beside a downpour.
    const share = Math.sqrt(Math.min(1, precipMm / TALLEST_BAR_MM));
    const height = Math.max(BAR.shortest, Math.round(share * BAR.tallest));
    return `M${x(index) - BAR.width / 2} ${CHART_HEIGHT - 3}v${-height}h${BAR.width}v${height}z`;
  });

  return (
    <Svg width={points.length * hourWidth} height={CHART_HEIGHT}>
      <Path d={curve('feelsLikeC')} {...series.feels} />
      <Path d={curve('tempC')} {...series.temp} />
      <Path d={bars.join('')} {...series.rain} />
    </Svg>
  );
}

const SWATCHES: Record<Series, string> = {
  temp: 'M2 6h12',
  feels: 'M1 6h14',
  rain: 'M4 1h8v10h-8z',
  out: 'M1 1h14v10h-14z',
};

export function ChartLegend(): ReactElement {
  const series = seriesStyles(usePalette());
  return (
    <View aria-hidden style={styles.legend}>
      {(Object.keys(SWATCHES) as Series[]).map((name) => (
        <View key={name} style={[layout.tightRow, styles.entry]}>
          <Svg width={16} height={12}>
            <Path d={SWATCHES[name]} {...series[name]} />
          </Svg>
          <Type as="fine" tone="inkSoft">
            {copy.home.legend[name]}
          </Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  entry: { minWidth: '50%' },
});
