import type { ImageProps } from '@expo/ui/swift-ui';

import type { Condition } from '@/features/forecast/domain/condition';
import { WIDGET_LINK } from '@/features/widgets/domain/home-widgets';
import type { WidgetModel } from '@/features/widgets/domain/widget-model';
import { copy } from '@/localization/copy';
import { palettes } from '@/theme/palette';

type SystemSymbol = NonNullable<ImageProps['systemName']>;

/** The widget runs outside the app and can import nothing, so all that it needs is in here. */
export type IosWidgetProps = Readonly<{
  model: WidgetModel;
  symbol: SystemSymbol;
  palettes: typeof palettes;
  link: string;
  refreshLabel: string;
}>;

const SYMBOLS: Record<Condition, readonly [day: SystemSymbol, night?: SystemSymbol]> = {
  clear: ['sun.max.fill', 'moon.stars.fill'],
  fair: ['sun.min.fill', 'moon.fill'],
  partlyCloudy: ['cloud.sun.fill', 'cloud.moon.fill'],
  mostlyCloudy: ['cloud.sun.fill', 'cloud.moon.fill'],
  cloudy: ['cloud.fill'],
  fog: ['cloud.fog.fill'],
  lightRain: ['cloud.drizzle.fill'],
  rainShowers: ['cloud.sun.rain.fill', 'cloud.moon.rain.fill'],
  rain: ['cloud.rain.fill'],
  heavyRain: ['cloud.heavyrain.fill'],
  rainThunder: ['cloud.bolt.rain.fill'],
  sleetShowers: ['cloud.sleet.fill'],
  sleet: ['cloud.sleet.fill'],
  sleetThunder: ['cloud.bolt.fill'],
  lightSnow: ['cloud.snow.fill'],
  snowShowers: ['cloud.snow.fill'],
  snow: ['cloud.snow.fill'],
  heavySnow: ['snowflake'],
  snowThunder: ['cloud.bolt.fill'],
};

export function toIosProps(model: WidgetModel): IosWidgetProps {
  const sky = model.kind === 'advice' && model.sky;
  const [day, night = day] = sky ? SYMBOLS[sky.condition] : (['thermometer.medium'] as const);
  const symbol = sky && sky.isNight ? night : day;
  return { model, symbol, palettes, link: WIDGET_LINK, refreshLabel: copy.actions.refresh };
}
