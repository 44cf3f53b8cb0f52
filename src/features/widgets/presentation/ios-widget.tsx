'use no memo';

import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosWidgetProps } from '@/features/widgets/presentation/ios-widget-props';

/** Compiled to text and run by the widget extension, so it can use nothing from around it. */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { model, link } = props;
  // The gallery's placeholder comes with no props.
  if (!model) {
    const modifiers = [containerBackground('clear', 'widget')];
    return <Image systemName="umbrella.fill" size={32} modifiers={modifiers} />;
  }

  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const isLarge = environment.widgetFamily === 'systemLarge';
  // iOS 16 has no system content margins.
  const margin = environment.widgetContentMargins ? 0 : 16;
  const line = (text: string, size: number, color: string, lines = 1): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: color === palette.inkSoft ? 'regular' : 'semibold' }),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const body =
    model.kind === 'message' ? (
      line(model.message, 16, palette.ink, 2)
    ) : (
      <HStack
        spacing={16}
        alignment="bottom"
        modifiers={[accessibilityElement('ignore'), accessibilityLabel(model.spoken)]}
      >
        <VStack alignment="leading" spacing={0}>
          <HStack spacing={6}>
            {line(model.temperature, 34, palette.ink)}
            <Image systemName={props.symbol} size={18} color={palette.accent} />
            {model.rain ? (
              <Image systemName="umbrella.fill" size={18} color={palette.rain} />
            ) : null}
          </HStack>
          {line(model.outfitTime, 12, palette.inkSoft)}
          {line(model.outfit, 16, palette.ink)}
        </VStack>
        {isSmall ? null : (
          <VStack alignment="leading" spacing={2}>
            {line(model.feelsLike, 14, palette.inkSoft)}
            {model.note ? line(model.note, 14, palette.ink) : null}
            {model.rain ? line(model.rain, 14, palette.rain) : null}
            {model.bring ? line(model.bring, 14, palette.ink, 2) : null}
          </VStack>
        )}
      </HStack>
    );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ all: margin }),
        containerBackground(palette.card, 'widget'),
        widgetURL(link),
      ]}
    >
      <HStack>
        {line(model.place, 14, palette.accent)}
        <Spacer />
        <Link destination={link} modifiers={[accessibilityLabel(props.refreshLabel)]}>
          <Image systemName="arrow.clockwise" size={16} color={palette.inkSoft} />
        </Link>
      </HStack>
      <Spacer minLength={0} />
      {body}
      <Spacer minLength={0} />
      {isLarge && model.kind === 'advice' ? (
        <VStack spacing={0}>
          {model.slots.map((slot) => (
            <HStack key={slot.time} modifiers={[frame({ height: 34 })]}>
              <HStack modifiers={[frame({ width: 64, alignment: 'leading' })]}>
                {line(slot.time, 14, palette.inkSoft)}
              </HStack>
              {line(slot.outfit, 16, palette.ink)}
              <Spacer />
              {line(slot.feelsLike, 16, palette.inkSoft)}
            </HStack>
          ))}
        </VStack>
      ) : null}
      {model.updated ? line(model.updated, 12, palette.inkSoft) : null}
    </VStack>
  );
}
