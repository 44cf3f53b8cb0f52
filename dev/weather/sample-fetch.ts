import type { Fetch } from '@/features/forecast/data/http';
import { isSameSpot } from '@/features/places/domain/place';
import { dateAt, type Instant } from '@/lib/time';

import { controls, knownPlaces } from '../controls';
import { sampleClock } from '../stand-ins/sample-clock';
import { answerKorea } from './korea-replies';
import { norwayHeaders, norwayReply } from './norway-reply';
import { sampleWeather, type SampleHour } from './sample-days';

export function chosenWeatherIn(zone: string): (time: Instant) => SampleHour {
  const { sample, sampledAt } = controls.get();
  return sampleWeather(sample, dateAt(sampledAt, zone), zone);
}

/** Answers the app's real clients, so that their requests and parsers always run. */
export const sampleFetch: Fetch = async (address) => {
  // Lets the benchmark count requests, since these never reach the network.
  performance.mark('weather-request');
  if (controls.get().isOffline) throw new TypeError('Network request failed');
  const url = new URL(address);
  const now = sampleClock.now();
  if (url.hostname !== 'api.met.no') return answerKorea(url, now, chosenWeatherIn('Asia/Seoul'));

  const spot = {
    lat: Number(url.searchParams.get('lat')),
    lon: Number(url.searchParams.get('lon')),
  };
  const zone = knownPlaces.get().saved.find((place) => isSameSpot(place, spot))?.timeZone;
  if (!zone) return new Response(null, { status: 404 });
  return new Response(norwayReply(now, zone, chosenWeatherIn(zone)), {
    headers: norwayHeaders(now),
  });
};
