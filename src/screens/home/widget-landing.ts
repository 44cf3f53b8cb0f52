import { useFocusEffect } from 'expo-router';

import { showLinkedPlace } from '@/features/advice/application/home-view-slice';
import { refreshForecast } from '@/features/forecast/application/refresh-forecast';
import { selectFollowedPlace } from '@/features/places/application/places-slice';
import { goHome } from '@/screens/go-home';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Where a widget's link lands: it turns Home to what the widget showed, and refreshes that. */
export function WidgetLanding(): null {
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectFollowedPlace);

  useFocusEffect(() => {
    if (place) {
      dispatch(showLinkedPlace(place.id));
      void dispatch(refreshForecast(place, { isManual: true }));
    }
    goHome();
  });

  return null;
}
