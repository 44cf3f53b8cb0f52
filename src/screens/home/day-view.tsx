import { useDeferredValue, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Notice } from '@/components/ui/notice';
import { Type } from '@/components/ui/type';
import { selectSituation } from '@/features/advice/application/select-situation';
import type { Day } from '@/features/advice/domain/situation';
import { isCacheFresh } from '@/features/forecast/domain/freshness';
import type { Place } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { BringCard } from '@/screens/home/bring-card';
import { buildHomeContent } from '@/screens/home/content/home-content';
import { Details } from '@/screens/home/details';
import { Hero } from '@/screens/home/hero';
import { OutfitCard } from '@/screens/home/outfit-card';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ place: Place; day: Day; onRefresh: () => void; onSeeTomorrow: () => void }>;

export function DayView({ place, day, onRefresh, onSeeTomorrow }: Props): ReactElement {
  const time = useAppSelector((state) => state.device.time);
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const isLoading = useAppSelector((state) => state.loadingPlaceIds.includes(place.id));
  const hasFailed = useAppSelector((state) => place.id in state.forecasts.failuresByPlace);
  const situation = useAppSelector((state) => selectSituation(state, place));
  const content = situation && buildHomeContent(situation, day, time);
  // The advice is painted first; the long part below the fold follows a moment later.
  const details = useDeferredValue(content ?? null, null);
  const trouble = isOnline ? 'failed' : 'offline';

  if (!content) {
    const isAboutToLoad = isOnline && !hasFailed && !isCacheFresh(situation?.forecast, time.now);
    if (isLoading || isAboutToLoad) return <Loading place={place} />;
    return (
      <Message
        icon="offline"
        title={copy.home.noConnection}
        body={copy.home.noConnectionHints[trouble]}
      >
        <Button label={copy.actions.retry} onPress={() => onRefresh()} />
      </Message>
    );
  }
  return (
    <>
      {(!isOnline || hasFailed) && (
        <Notice
          icon="offline"
          title={copy.home.troubles[trouble]}
          detail={content.updated}
          onRetry={onRefresh}
        />
      )}
      <Hero content={content} />
      <OutfitCard place={place} content={content} />
      <BringCard content={content} onSeeTomorrow={onSeeTomorrow} />
      {details && <Details content={details} isLoading={isLoading} onRefresh={onRefresh} />}
    </>
  );
}

function Loading({ place }: Readonly<{ place: Place }>): ReactElement {
  const text = copy.home.loading(place.name);
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={text} size="large" color={usePalette().accent} />
      <Type tone="inkSoft" heading={1} isCentred>
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: space.l },
});
