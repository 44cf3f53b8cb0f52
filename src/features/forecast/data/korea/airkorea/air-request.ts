import { freshReading } from '@/features/forecast/data/korea/airkorea/air-choice';
import {
  readMeasurements,
  readStations,
  type Station,
} from '@/features/forecast/data/korea/airkorea/air-reply';
import type { Gateway } from '@/features/forecast/data/korea/gateway/gateway';
import type { AirReading } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import type { Instant } from '@/lib/time';

/** Every station in the country. There are about 700. */
export async function requestStations(gateway: Gateway): Promise<Station[]> {
  const stations = readStations(
    await gateway('B552584/MsrstnInfoInqireSvc/getMsrstnList', {
      returnType: 'json',
      pageNo: '1',
      numOfRows: '1000',
    }),
  );
  if (stations.length === 0) throw new ForecastFailure('unavailable');
  return stations;
}

/** From the first station that has both kinds of dust, or else the first that has either. */
export async function requestReading(
  gateway: Gateway,
  stations: readonly string[],
  now: Instant,
): Promise<AirReading | undefined> {
  let partial: AirReading | undefined;
  for (const stationName of stations) {
    const text = await gateway('B552584/ArpltnInforInqireSvc/getMsrstnAcctoRltmMesureDnsty', {
      returnType: 'json',
      pageNo: '1',
      numOfRows: '5',
      stationName,
      dataTerm: 'DAILY',
      // Without a version the reply has no PM2.5.
      ver: '1.3',
    });
    const reading = freshReading(stationName, readMeasurements(text), now);
    if (reading && reading.pm10 !== null && reading.pm25 !== null) return reading;
    partial ??= reading;
  }
  return partial;
}
