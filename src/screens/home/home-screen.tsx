import { useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';

import { Page } from '@/components/ui/page';
import { Segments } from '@/components/ui/segments';
import { adFreeTimeLeft } from '@/features/ads/domain/ad-free';
import { selectViewedDay, showDay } from '@/features/advice/application/home-view-slice';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import type { Place } from '@/features/places/domain/place';
import { dateAt } from '@/lib/time';
import { copy } from '@/localization/copy';
import { DayView } from '@/screens/home/day-view';
import { HomeHeader } from '@/screens/home/home-header';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { usePalette } from '@/theme/scheme-context';

const DAYS = { today: copy.calendar.today, tomorrow: copy.calendar.tomorrow };

export function HomeScreen({ place }: Readonly<{ place: Place }>): ReactElement {
  const dispatch = useAppDispatch();
  const { accent, card } = usePalette();
  const { ads } = useServices();
  const isAdFree = useAppSelector(
    ({ settings, device }) => !!adFreeTimeLeft(settings, device.time.now),
  );
  const day = useAppSelector(selectViewedDay);
  const phoneDate = useAppSelector(({ device }) => dateAt(device.time.now, device.time.phoneZone));
  const linkOpenCount = useAppSelector((state) => state.homeView.linkOpenCount);
  const scrollRef = useRef<ScrollView>(null);
  const [isPulled, setIsPulled] = useState(false);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [phoneDate, linkOpenCount]);

  const refresh = (): Promise<void> => dispatch(refreshForecast(place, { isManual: true }));

  async function pull(): Promise<void> {
    setIsPulled(true);
    await refresh();
    setIsPulled(false);
  }

  return (
    <Page
      testID="home"
      header={<HomeHeader />}
      scrollRef={scrollRef}
      footer={ads && !isAdFree && <ads.Banner />}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={pull}
          tintColor={accent}
          colors={[accent]}
          progressBackgroundColor={card}
        />
      }
    >
      <Segments
        isTabs
        label={copy.home.dayTabs}
        options={DAYS}
        value={day}
        onChange={(selectedDay) => dispatch(showDay(place, selectedDay))}
      />
      <DayView
        place={place}
        day={day}
        onRefresh={refresh}
        onSeeTomorrow={() => dispatch(showDay(place, 'tomorrow'))}
      />
    </Page>
  );
}
