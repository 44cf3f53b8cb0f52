import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HourlyPoint } from '@/features/forecast/domain/forecast';
import { PEN } from '@/lib/drawing';
import { usePalette } from '@/theme/scheme-context';

export const CHART_HEIGHT = 92;
const CURVE = { top: 10, height: 46 };
const BAR = { width: 16, tallest: 28, shortest: 3 };
/** Keeps a steady day's curve flat, where the scale would otherwise magnify it. */
const LEAST_SPREAD_C = 6;
const TALLEST_BAR_MM = 4;

type Props = Readonly<{ points: readonly HourlyPoint[]; hourWidth: number }>;

export function HourlyChart({ points, hourWidth }: Props): ReactElement {
  const palette = usePalette();
  const paths = buildChartPaths(points, hourWidth);
  return (
    <Svg {...PEN} width={points.length * hourWidth} height={CHART_HEIGHT}>
      <Path d={paths.feels} stroke={palette.inkSoft} strokeWidth={1.5} strokeDasharray={[2, 4]} />
      <Path d={paths.temp} stroke={palette.warmth} strokeWidth={2.5} />
      <Path d={paths.rain} fill={palette.rain} />
    </Svg>
  );
}

function buildChartPaths(
  points: Props['points'],
  hourWidth: number,
): Record<'temp' | 'feels' | 'rain', string> {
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

  return { temp: curve('tempC'), feels: curve('feelsLikeC'), rain: bars.join('') };
}
