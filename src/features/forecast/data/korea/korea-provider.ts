import type { Transport } from '@/features/forecast/data/http';
import { openGateway } from '@/features/forecast/data/korea/gateway/gateway';
import { kstDate } from '@/features/forecast/data/korea/kst';
import { loadAir } from '@/features/forecast/data/korea/load-air';
import { loadMidRange } from '@/features/forecast/data/korea/load-mid-range';
import { loadShortRange } from '@/features/forecast/data/korea/load-short-range';
import { overlay } from '@/features/forecast/data/korea/overlay';
import { readReceipt, type Receipt } from '@/features/forecast/data/korea/receipt';
import type { ForecastProvider } from '@/features/forecast/domain/forecast-provider';

/** KMA's short and mid range, with AirKorea's fine dust. Only the short range can fail a load. */
export function createKoreaProvider(transport: Transport, serviceKey: string): ForecastProvider {
  return {
    source: 'korea',
    load: async (request) => {
      const { now, held, onPartialUpdate } = request;
      const context = {
        ...request,
        gateway: openGateway(transport, serviceKey, now),
        receipt: readReceipt(held?.receipt, now),
      };
      // The rest waits for this, since a failed load would spend its quota and keep nothing.
      const short = await loadShortRange(context);
      onPartialUpdate?.({
        ...overlay(now, short),
        receipt: { ...context.receipt, ...short.receipt },
      });

      const lastPoint = short.hours.at(-1) ?? held?.hours.at(-1);
      const [mid, air] = await Promise.all([
        loadMidRange(context, kstDate(lastPoint?.time ?? now)),
        loadAir(context),
      ]);
      const receipt: Receipt = { ...short.receipt, ...mid.receipt, ...air.receipt };
      return { ...overlay(now, short, mid), ...(air.reading && { air: air.reading }), receipt };
    },
  };
}
