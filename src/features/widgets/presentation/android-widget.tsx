'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { drawIcon } from '@/components/ui/icon-drawings';
import type { Slot } from '@/features/advice/domain/slots';
import { drawGarment } from '@/features/advice/presentation/art/draw-garment';
import { WIDGET_LINK } from '@/features/widgets/domain/home-widgets';
import type { WidgetAdvice, WidgetModel, WidgetSize } from '@/features/widgets/domain/widget-model';
import { toSvgText, type Drawing } from '@/lib/drawing';
import { copy } from '@/localization/copy';
import { corner } from '@/theme/metrics';
import { palettes, type Scheme, type Tone } from '@/theme/palette';

export const REFRESH_ACTION = 'refresh';

const ROW = { flexDirection: 'row', alignItems: 'center', width: 'match_parent' } as const;

// The library draws a bitmap from plain element trees: no hooks, fragments or empty components.
export function drawAndroidWidget(model: WidgetModel, size: WidgetSize): WidgetRepresentation {
  return { light: widget(model, size, 'light'), dark: widget(model, size, 'dark') };
}

function widget(model: WidgetModel, size: WidgetSize, scheme: Scheme): ReactElement {
  const palette = palettes[scheme];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINK }}
      accessibilityLabel={model.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        paddingLeft: 14,
        paddingBottom: 12,
        borderRadius: corner.card,
        backgroundColor: palette.card as ColorProp,
      }}
    >
      <FlexWidget style={ROW}>
        <FlexWidget style={{ flex: 1 }}>{line(model.place, 14, 'accent', scheme)}</FlexWidget>
        <FlexWidget
          clickAction={REFRESH_ACTION}
          accessibilityLabel={copy.actions.refresh}
          style={{ padding: 13 }}
        >
          {picture(drawIcon('refresh', palette.inkSoft), 18)}
        </FlexWidget>
      </FlexWidget>
      {model.kind === 'advice'
        ? renderSummary(model, size, scheme)
        : line(model.message, 16, 'ink', scheme, 2)}
      {model.kind === 'advice' && size === 'large' ? (
        <FlexWidget style={{ width: 'match_parent', flexGap: 4, paddingRight: 14 }}>
          {model.slots.map((slot) => slotRow(slot, scheme))}
        </FlexWidget>
      ) : null}
      {line(model.updated, 12, 'inkSoft', scheme)}
    </FlexWidget>
  );
}

function renderSummary(advice: WidgetAdvice, size: WidgetSize, scheme: Scheme): ReactElement {
  return (
    <FlexWidget style={{ ...ROW, flexGap: 16, paddingRight: 8 }}>
      <FlexWidget>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 4 }}>
          {line(advice.temperature, 32, 'ink', scheme)}
          {advice.rain ? picture(drawIcon('umbrella', palettes[scheme].rain), 20) : null}
          {/* At the small widget's minimum width, only one icon fits. */}
          {size === 'small' && advice.rain ? null : picture(drawGarment(advice.level, scheme), 32)}
        </FlexWidget>
        {line(advice.outfitTime, 12, 'inkSoft', scheme)}
        {line(advice.outfit, 15, 'ink', scheme)}
      </FlexWidget>
      {size === 'small' ? null : (
        <FlexWidget style={{ flex: 1 }}>
          {line(advice.feelsLike, 13, 'inkSoft', scheme)}
          {advice.note ? line(advice.note, 13, 'ink', scheme) : null}
          {advice.rain ? line(advice.rain, 13, 'rain', scheme) : null}
          {advice.bring ? line(advice.bring, 13, 'ink', scheme, 2) : null}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function slotRow(slot: Slot, scheme: Scheme): ReactElement {
  return (
    <FlexWidget key={slot.time} style={{ ...ROW, flexGap: 8 }}>
      <FlexWidget style={{ width: 52 }}>{line(slot.time, 13, 'inkSoft', scheme)}</FlexWidget>
      {picture(drawGarment(slot.level, scheme), 26)}
      <FlexWidget style={{ flex: 1 }}>{line(slot.outfit, 14, 'ink', scheme)}</FlexWidget>
      {line(slot.feelsLike, 14, 'inkSoft', scheme)}
    </FlexWidget>
  );
}

function line(text: string, fontSize: number, tone: Tone, scheme: Scheme, lines = 1): ReactElement {
  const color = palettes[scheme][tone] as ColorProp;
  const fontWeight = tone === 'inkSoft' ? '400' : '600';
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ fontSize, fontWeight, color }}
    />
  );
}

function picture(drawing: Drawing, size: number): ReactElement {
  return <SvgWidget svg={toSvgText(drawing)} style={{ width: size, height: size }} />;
}
