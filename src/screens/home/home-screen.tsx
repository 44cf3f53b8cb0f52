import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { Page } from '@/components/ui/page';
import { Segments } from '@/components/ui/segments';
import { adFreeTimeLeft } from '@/features/ads/domain/ad-free';
import { dateViewed } from '@/features/advice/application/viewed-date-slice';
import { dateOf } from '@/features/advice/domain/situation';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import type { Place } from '@/features/places/domain/place';
import { copy } from '@/localization/copy';
import { DayView } from '@/screens/home/day-view';
import { HomeHeader } from '@/screens/home/home-header';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { usePalette } from '@/theme/scheme-context';

const DAYS = { today: copy.calendar.today, tomorrow: copy.calendar.tomorrow };

export function HomeScreen({ place }: Readonly<{ place: Place }>): ReactElement {
  const dispatch = useAppDispatch();
  const { accent } = usePalette();
  const { ads } = useServices();
  const isAdFree = useAppSelector(
    ({ settings, device }) => !!adFreeTimeLeft(settings, device.time.now),
  );
  const tomorrow = useAppSelector(({ device }) =>
    dateOf('tomorrow', device.time.now, place.timeZone),
  );
  const day = useAppSelector((state) => (state.viewedDate === tomorrow ? 'tomorrow' : 'today'));
  const [isPulled, setIsPulled] = useState(false);

  const refresh = (): Promise<void> => dispatch(refreshForecast(place, { isManual: true }));

  async function pull(): Promise<void> {
    setIsPulled(true);
    await refresh();
    setIsPulled(false);
  }

  return (
    <Page
      testID="home"
      header={<HomeHeader activeId={place.id} />}
      footer={ads && !isAdFree && <ads.Banner />}
      refreshControl={<RefreshControl refreshing={isPulled} onRefresh={pull} tintColor={accent} />}
    >
      <Segments
        isTabs
        label={copy.home.dayTabs}
        options={DAYS}
        value={day}
        onChange={(chosen) => dispatch(dateViewed(chosen === 'tomorrow' ? tomorrow : null))}
      />
      <DayView
        place={place}
        day={day}
        onRefresh={refresh}
        onSeeTomorrow={() => dispatch(dateViewed(tomorrow))}
      />
    </Page>
  );
}
