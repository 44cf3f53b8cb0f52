import { forecastChecked } from '@/features/forecast/application/forecast-slice';
import { readNorwayReply } from '@/features/forecast/data/norway/read-reply';
import { addDays, dateAt, instantAt } from '@/lib/time';
import type { AppStore } from '@/store/open-store';

import { controls } from '../controls';
import { norwayReply } from './norway-reply';
import { sampleDays } from './sample-days';
import { chosenWeatherIn } from './sample-fetch';

/** No provider sends past hours, so this adds the ones that opening the app yesterday would have. */
export function supplyYesterday(store: AppStore): void {
  const { sample, sampledAt } = controls.get();
  if (sampleDays[sample].yesterday === undefined) return;

  for (const { id: placeId, timeZone } of store.getState().places.saved) {
    const forecast = store.getState().forecasts.byPlace[placeId];
    const firstHeld = forecast?.hours[0]?.time;
    const date = dateAt(sampledAt, timeZone);
    if (!forecast || !firstHeld || dateAt(forecast.fetchedAt, timeZone) !== date) continue;

    const yesterdayMorning = instantAt(addDays(date, -1), timeZone, 6);
    if (firstHeld <= yesterdayMorning) continue;
    const reply = norwayReply(yesterdayMorning, timeZone, chosenWeatherIn(timeZone));
    const earlier = readNorwayReply(reply).filter(({ time }) => time < firstHeld);
    const hours = [...earlier, ...forecast.hours];
    store.dispatch(forecastChecked({ placeId, forecast: { ...forecast, hours } }));
  }
}
