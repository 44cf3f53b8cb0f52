import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import type { HomeContent } from '@/screens/home/content/home-content';
import { HourlyCard } from '@/screens/home/hourly-card';
import { OutfitStrip } from '@/screens/home/outfit-strip';
import { WeekCard } from '@/screens/home/week-card';
import { TAP_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ content: HomeContent; isLoading?: boolean; onRefresh: () => void }>;

/** The part of Home below the advice. */
export function Details({ content, isLoading, onRefresh }: Props): ReactElement {
  const { accent, accentWash } = usePalette();
  return (
    <>
      {content.air ? (
        <Card testID="air" style={layout.row}>
          <Icon name="air" tone="accent" />
          <Type as="small" style={layout.fill}>
            {content.air}
          </Type>
        </Card>
      ) : null}
      <Section title={copy.home.throughTheDay} caption={copy.home.feelsLikeCaption}>
        <OutfitStrip slots={content.slots} />
      </Section>
      {content.hours.length > 0 && (
        <Section title={copy.home.hourly}>
          <HourlyCard day={content.day} hours={content.hours} />
        </Section>
      )}
      <Section title={copy.home.week}>
        <WeekCard week={content.week} />
      </Section>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Type testID="updated" as="smallStrong" tone="inkSoft">
            {content.updated}
          </Type>
          <Type as="fine" tone="inkSoft">
            {content.credit}
          </Type>
        </View>
        {isLoading ? (
          <ActivityIndicator
            aria-label={copy.actions.refresh}
            color={accent}
            style={styles.spinner}
          />
        ) : (
          <RoundButton
            icon="refresh"
            tone="accent"
            label={copy.actions.refresh}
            onPress={() => onRefresh()}
            style={{ backgroundColor: accentWash }}
          />
        )}
      </View>
      {content.air ? (
        <Type as="fine" tone="inkSoft">
          {copy.credits.air}
        </Type>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: TAP_SIZE, height: TAP_SIZE } });
