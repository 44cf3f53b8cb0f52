import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Rule } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import type { Place } from '@/features/places/domain/place';
import { dotted, spoken } from '@/localization/format';
import { AdviceRow } from '@/screens/home/advice-row';
import type { HomeContent } from '@/screens/home/content/home-content';
import { HoursChip } from '@/screens/home/hours-chip';
import { space } from '@/theme/metrics';

type Props = Readonly<{ place: Place; content: HomeContent }>;

function unbroken(item: string): string {
  return item.replaceAll(' ', '\u00A0');
}

export function OutfitCard({ place, content }: Props): ReactElement {
  const { when, outfit, items, reason, notes, summary } = content.advice;
  return (
    <Card testID="outfit-card" style={styles.card}>
      <View>
        <View style={layout.spread}>
          <Type as="kicker" tone="accent" style={styles.when}>
            {when}
          </Type>
          <HoursChip place={place} content={content} />
        </View>
        <View accessible role="group" aria-label={spoken(...summary)} style={styles.outfit}>
          <Type as="heading" heading={1}>
            {outfit}
          </Type>
          <Type>{dotted(...items.map(unbroken))}</Type>
          <Type as="small" tone="inkSoft">
            {reason}
          </Type>
        </View>
      </View>
      {notes.length > 0 && <Rule />}
      {notes.map((note) => (
        <AdviceRow key={note.kind} {...note} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  when: { paddingVertical: space.s },
  outfit: { gap: 2 },
});
