import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import type { Place } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { formatHourSpan } from '@/localization/format';
import type { HomeContent } from '@/screens/home/content/home-content';
import { TodaysHoursSheet } from '@/screens/out-hours/todays-hours-sheet';
import { UsualHoursSheet } from '@/screens/out-hours/usual-hours-sheet';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ place: Place; content: HomeContent }>;

export function HoursChip({ place, content }: Props): ReactElement {
  const { day, outHours, isOverridden } = content;
  const [isEditing, setIsEditing] = useState(false);
  const tone = isOverridden ? 'warmth' : 'accent';
  const backgroundColor = usePalette()[`${tone}Wash`];
  const word = isOverridden ? copy.home.outHoursToday : copy.home.outHours;
  const close = (): void => setIsEditing(false);
  return (
    <>
      <Tap
        testID="out-hours"
        accessibilityHint={copy.home.changeHours}
        onPress={() => setIsEditing(true)}
        style={layout.shrink}
      >
        <View style={[styles.chip, { backgroundColor }]}>
          <Type as="smallStrong" tone={tone} style={layout.shrink}>
            {word(formatHourSpan(outHours))}
          </Type>
          <Icon name="down" size={16} tone={tone} />
        </View>
      </Tap>
      {isEditing &&
        (day === 'today' ? (
          <TodaysHoursSheet place={place} hours={outHours} onClose={close} />
        ) : (
          <UsualHoursSheet hours={outHours} onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m,
    paddingRight: space.s,
    paddingVertical: 6,
    borderRadius: corner.card,
  },
});
