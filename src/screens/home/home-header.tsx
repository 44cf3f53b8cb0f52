import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGutter } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { placeOpened, selectActivePlace } from '@/features/places/application/places-slice';
import { getPlaceLabel, MAX_PLACES } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

/** When the chips overflow, labels up to this length keep their width and longer ones shrink. */
const MAX_FIXED_LABEL_LENGTH = 6;
const MIN_WIDTH_FOR_FIXED_CHIPS = 375;

export function HomeHeader(): ReactElement {
  const places = useAppSelector((state) => state.places.saved);
  const gutter = useGutter();
  return (
    <View style={[styles.header, { paddingLeft: gutter, paddingRight: gutter - space.m }]}>
      <View role="tablist" aria-label={copy.home.placeChips} style={styles.chips}>
        {places.map((place) => (
          <PlaceChip key={place.id} placeId={place.id} label={getPlaceLabel(place, places)} />
        ))}
      </View>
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

function PlaceChip({ placeId, label }: Readonly<{ placeId: string; label: string }>): ReactElement {
  const dispatch = useAppDispatch();
  const { action, card, line } = usePalette();
  const isActive = useAppSelector((state) => selectActivePlace(state)?.id === placeId);
  const { width, fontScale } = useWindowDimensions();
  const canFitThreeFixedChips = width / fontScale >= MIN_WIDTH_FOR_FIXED_CHIPS;
  const flexShrink = canFitThreeFixedChips && label.length <= MAX_FIXED_LABEL_LENGTH ? 0 : 1;
  return (
    <Tap
      role="tab"
      aria-selected={isActive}
      onPress={() => dispatch(placeOpened(placeId))}
      style={[
        styles.chip,
        {
          flexShrink,
          backgroundColor: isActive ? action : card,
          borderColor: isActive ? action : line,
        },
      ]}
    >
      <Type as="smallStrong" tone={isActive ? 'onAction' : 'ink'} numberOfLines={1} isCentred>
        {label}
      </Type>
    </Tap>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  chips: { flex: 1, flexDirection: 'row', gap: 6 },
  chip: { minWidth: 56, paddingHorizontal: space.m, borderWidth: 1, borderRadius: corner.round },
});
