import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Rule } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { selectSituation } from '@/features/advice/application/select-situation';
import { presentMoment } from '@/features/advice/domain/moment';
import { GarmentIcon } from '@/features/advice/presentation/garment-icon';
import { placeMoved, placeOpened } from '@/features/places/application/places-slice';
import type { Place } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { dotted, formatDegrees, formatLocalTime } from '@/localization/format';
import { goHome } from '@/screens/go-home';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

type Props = Readonly<{
  place: Place;
  index: number;
  count: number;
  isSwiped: boolean;
  onDelete: () => void;
}>;

export function PlaceCard({ place, index, count, isSwiped, onDelete }: Props): ReactElement {
  const { id, name, region } = place;
  const dispatch = useAppDispatch();
  const { now, phoneZone } = useAppSelector((state) => state.device.time);
  const situation = useAppSelector((state) => selectSituation(state, place));
  const present = situation && presentMoment(situation, now);
  const localTime = formatLocalTime(now, place.timeZone, phoneZone);

  function open(): void {
    // A browser reports the end of a swipe as a tap.
    if (isSwiped) return;
    dispatch(placeOpened(id));
    goHome();
  }

  return (
    <Card isFlush testID="saved-place">
      <Tap onPress={open} style={[layout.row, styles.summary]}>
        <View style={layout.fill}>
          <Type as="subheading">{name}</Type>
          {region && region !== name ? (
            <Type as="small" tone="inkSoft">
              {region}
            </Type>
          ) : null}
          <Type as="smallStrong">
            {present ? copy.advice.now(copy.outfits[present.level].name) : copy.places.noForecast}
          </Type>
        </View>
        {present && (
          <>
            <GarmentIcon level={present.level} size={44} />
            <Type as="heading">
              {formatDegrees(present.reading.tempC, situation.settings.unit)}
            </Type>
          </>
        )}
      </Tap>
      <Rule />
      <View style={styles.tools}>
        <View style={[layout.tightRow, layout.fill]}>
          {index === 0 && <Icon name="bell" size={16} tone="accent" />}
          <Type as="small" tone="accent" style={layout.shrink}>
            {dotted(index === 0 && copy.places.followed, localTime)}
          </Type>
        </View>
        {count > 1 && (
          <>
            <RoundButton
              icon="up"
              label={copy.places.moveUp(name)}
              disabled={index === 0}
              onPress={() => dispatch(placeMoved({ id, to: index - 1 }))}
            />
            <RoundButton
              icon="down"
              label={copy.places.moveDown(name)}
              disabled={index === count - 1}
              onPress={() => dispatch(placeMoved({ id, to: index + 1 }))}
            />
          </>
        )}
        <RoundButton
          icon="trash"
          tone="danger"
          label={copy.places.deleteNamed(name)}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.l, paddingVertical: space.m },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
});
