import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { isSameSpot } from '@/features/places/domain/place';
import type { MarkedText, PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { useAppSelector } from '@/store/hooks';
import { space, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ match: PlaceMatch; onPick: (match: PlaceMatch) => void }>;

export function MatchRow({ match, onPick }: Props): ReactElement {
  const { title, otherName, region, countryName } = match;
  const isSaved = useAppSelector(({ places }) =>
    places.saved.some((place) => isSameSpot(place, match)),
  );
  return (
    <Tap testID="place-result" onPress={() => onPick(match)} style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Type>
          <Marked {...title} />
          {otherName && (
            <Type tone="inkSoft">
              {' · '}
              <Marked {...otherName} />
            </Type>
          )}
        </Type>
        <Type as="small" tone="inkSoft">
          {region ? `${region}, ${countryName}` : countryName}
        </Type>
      </View>
      {isSaved && (
        <View style={layout.tightRow}>
          <Icon name="check" size={16} tone="accent" />
          <Type as="smallStrong" tone="accent">
            {copy.search.saved}
          </Type>
        </View>
      )}
    </Tap>
  );
}

function Marked({ text, mark }: MarkedText): ReactNode {
  const { accent } = usePalette();
  if (!mark) return text;
  const [start, end] = mark;
  return (
    <>
      {text.slice(0, start)}
      <Text style={[styles.mark, { color: accent }]}>{text.slice(start, end)}</Text>
      {text.slice(end)}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: 6 },
  mark: { fontFamily: typeScale.heading.fontFamily },
});
