import type { Gateway } from '@/features/forecast/data/korea/gateway/gateway';
import { toMidRange, type MidRange } from '@/features/forecast/data/korea/kma/mid-range';
import { readMidRangeDays } from '@/features/forecast/data/korea/kma/mid-range-reply';
import { kstStamp } from '@/features/forecast/data/korea/kst';
import type { Instant } from '@/lib/time';

/** `getMidTa` takes a town and gives temperatures; `getMidLandFcst` an area, for sky and rain. */
export async function requestMidRange(
  gateway: Gateway,
  operation: 'getMidTa' | 'getMidLandFcst',
  region: string,
  issue: Instant,
): Promise<MidRange> {
  const { date, time } = kstStamp(issue);
  const text = await gateway(`1360000/MidFcstInfoService/${operation}`, {
    pageNo: '1',
    numOfRows: '10',
    dataType: 'JSON',
    regId: region,
    tmFc: date + time,
  });
  return toMidRange(readMidRangeDays(text), issue);
}
