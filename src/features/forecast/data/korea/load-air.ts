import { stationsFor } from '@/features/forecast/data/korea/airkorea/air-choice';
import {
  requestReading,
  requestStations,
} from '@/features/forecast/data/korea/airkorea/air-request';
import type { LoadContext } from '@/features/forecast/data/korea/load-context';
import { askIfDue } from '@/features/forecast/data/korea/rationing';
import type { Receipt } from '@/features/forecast/data/korea/receipt';
import type { AirReading } from '@/features/forecast/domain/forecast';
import { DAY, HOUR, MINUTE } from '@/lib/time';

type Loaded = Readonly<{
  reading?: AirReading;
  receipt: Pick<Receipt, 'stationList' | 'stations' | 'air'>;
}>;

/** An hour's values appear at about a quarter past. */
const READY_AFTER = 20 * MINUTE;
/** Stations open, close and are renamed. */
const STATIONS_GOOD_FOR = 30 * DAY;

export async function loadAir({ gateway, position, now, receipt }: LoadContext): Promise<Loaded> {
  const list = await askIfDue(receipt.stationList, now - STATIONS_GOOD_FOR, now, async () => ({
    issue: now,
    stations: stationsFor(position, await requestStations(gateway)),
  }));
  const { stations } = list.answer ?? receipt;
  const chosen = { stationList: list.mark, stations };
  if (stations.length === 0) return { receipt: { ...chosen, air: receipt.air } };

  const hour = Math.floor((now - READY_AFTER) / HOUR) * HOUR;
  const air = await askIfDue(receipt.air, hour, now, async () => {
    const reading = await requestReading(gateway, stations, now);
    // The quota is small, so stations that have nothing new are left until the next hour.
    return { issue: Math.max(hour, reading?.time ?? hour), reading };
  });
  return { reading: air.answer?.reading, receipt: { ...chosen, air: air.mark } };
}
