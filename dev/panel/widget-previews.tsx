import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { GarmentIcon } from '@/features/advice/presentation/garment-icon';
import { WIDGET_LINK } from '@/features/widgets/domain/home-widgets';
import {
  WIDGET_SIZES,
  type WidgetAdvice,
  type WidgetSize,
} from '@/features/widgets/domain/widget-model';
import { space } from '@/theme/metrics';

import { useObserved } from '../observable';
import { homeScreen } from '../stand-ins/widgets';

type Props = Readonly<{ onRefresh: () => void; onOpened: () => void }>;

/** The three sizes, from the model that the app last handed to its widgets. */
export function WidgetPreviews({ onRefresh, onOpened }: Props): ReactElement | null {
  const { model } = useObserved(homeScreen);
  if (!model) return null;

  function open(): void {
    onOpened();
    router.navigate(new URL(WIDGET_LINK).pathname);
  }

  return (
    <View style={layout.stack}>
      <Type as="kicker" tone="inkSoft">
        Widgets
      </Type>
      {WIDGET_SIZES.map((size) => (
        <Card key={size} isFlush testID={`widget-${size}`} style={size === 'small' && styles.small}>
          <Tap onPress={open} style={styles.face}>
            <Type as="smallStrong" tone="accent" numberOfLines={1} style={styles.place}>
              {model.place}
            </Type>
            {model.kind === 'advice' ? (
              <Advice advice={model} size={size} />
            ) : (
              <Type as="strong">{model.message}</Type>
            )}
            <Type as="fine" tone="inkSoft">
              {model.updated}
            </Type>
          </Tap>
          <RoundButton
            icon="refresh"
            tone="inkSoft"
            label={`Refresh the ${size} widget`}
            onPress={onRefresh}
            style={styles.refresh}
          />
        </Card>
      ))}
    </View>
  );
}

function Advice({
  advice,
  size,
}: Readonly<{ advice: WidgetAdvice; size: WidgetSize }>): ReactElement {
  return (
    <>
      <View style={layout.row}>
        <View>
          <View style={layout.tightRow}>
            <Type as="heading">{advice.temperature}</Type>
            <GarmentIcon level={advice.level} size={32} />
            {advice.rain ? <Icon name="umbrella" tone="rain" /> : null}
          </View>
          <Type as="fine" tone="inkSoft">
            {advice.outfitTime}
          </Type>
          <Type as="strong">{advice.outfit}</Type>
        </View>
        {size !== 'small' && (
          <View style={layout.fill}>
            <Type as="small" tone="inkSoft">
              {advice.feelsLike}
            </Type>
            <Type as="smallStrong">{advice.note}</Type>
            <Type as="smallStrong" tone="rain">
              {advice.rain}
            </Type>
            <Type as="smallStrong">{advice.bring}</Type>
          </View>
        )}
      </View>
      {size === 'large' &&
        advice.slots.map((slot) => (
          <View key={slot.time} testID="widget-slot" style={layout.row}>
            <Type as="small" tone="inkSoft" style={styles.time}>
              {slot.time}
            </Type>
            <GarmentIcon level={slot.level} size={26} />
            <Type as="smallStrong" style={layout.fill}>
              {slot.outfit}
            </Type>
            <Type as="small" tone="inkSoft">
              {slot.feelsLike}
            </Type>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  small: { width: 164 },
  face: { minHeight: 156, justifyContent: 'space-between', gap: space.s, padding: space.l },
  place: { marginRight: space.xl },
  refresh: { position: 'absolute', top: space.xs, right: space.xs },
  time: { width: 48 },
});
