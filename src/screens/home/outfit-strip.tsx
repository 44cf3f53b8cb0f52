import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Type } from '@/components/ui/type';
import type { Slot } from '@/features/advice/domain/slots';
import { GarmentIcon } from '@/features/advice/presentation/garment-icon';
import { copy } from '@/localization/copy';
import { spoken } from '@/localization/format';
import { space } from '@/theme/metrics';

export function OutfitStrip({ slots }: Readonly<{ slots: readonly Slot[] }>): ReactElement {
  return (
    <Card isFlush>
      <ScrollView
        horizontal
        role="list"
        aria-label={copy.home.throughTheDay}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {slots.map(({ time, level, outfit, feelsLike }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={spoken(`${time}: ${outfit}`, copy.advice.feelsLike(feelsLike))}
            style={styles.slot}
          >
            <Type as="fine" tone="inkSoft">
              {time}
            </Type>
            <GarmentIcon level={level} size={40} />
            <Type as="smallStrong">{feelsLike}</Type>
            <Type as="fine" tone="inkSoft" isCentred>
              {/* The last word goes on its own line, so that five fit across a phone. */}
              {outfit.replace(/ (?=\S+$)/, '\n')}
            </Type>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.l },
  slot: { flexGrow: 1, minWidth: 54, alignItems: 'center', gap: space.xs, paddingHorizontal: 2 },
});
