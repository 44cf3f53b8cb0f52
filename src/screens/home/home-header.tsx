import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGutter } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { placeOpened } from '@/features/places/application/places-slice';
import { MAX_PLACES, type Place } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

export function HomeHeader({ activeId }: Readonly<{ activeId: string }>): ReactElement {
  const places = useAppSelector((state) => state.places.saved);
  const gutter = useGutter();
  const chips = useRef<ScrollView>(null);
  // A sliver of the chip before stays in view, to show that the row scrolls.
  const reveal = (x: number): void =>
    chips.current?.scrollTo({ x: x - gutter - space.l, animated: false });
  return (
    <View style={[styles.header, { paddingRight: gutter - space.m }]}>
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        aria-label={copy.home.placeChips}
        contentContainerStyle={[styles.chips, { paddingLeft: gutter }]}
      >
        {places.map((place) => (
          <PlaceChip
            key={place.id}
            place={place}
            isActive={place.id === activeId}
            onActive={reveal}
          />
        ))}
      </ScrollView>
      <RoundButton
        icon={places.length < MAX_PLACES ? 'add' : 'list'}
        label={copy.home.managePlaces}
        onPress={() => router.navigate('/places')}
      />
      <RoundButton
        icon="settings"
        label={copy.settings.title}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

type ChipProps = Readonly<{ place: Place; isActive: boolean; onActive: (x: number) => void }>;

function PlaceChip({ place, isActive, onActive }: ChipProps): ReactElement {
  const dispatch = useAppDispatch();
  const { action, card, line } = usePalette();
  const [x, setX] = useState(0);

  useEffect(() => {
    if (isActive) onActive(x);
  }, [isActive, onActive, x]);

  return (
    <Tap
      role="tab"
      aria-selected={isActive}
      onPress={() => dispatch(placeOpened(place.id))}
      onLayout={({ nativeEvent }) => setX(nativeEvent.layout.x)}
      style={[
        styles.chip,
        { backgroundColor: isActive ? action : card, borderColor: isActive ? action : line },
      ]}
    >
      <Type as="smallStrong" tone={isActive ? 'onAction' : 'ink'} numberOfLines={1}>
        {place.name}
      </Type>
    </Tap>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  chips: { gap: 6, paddingRight: space.xs },
  chip: { maxWidth: 190, paddingHorizontal: space.l, borderWidth: 1, borderRadius: corner.round },
});
