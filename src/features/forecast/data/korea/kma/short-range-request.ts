import type { Gateway } from '@/features/forecast/data/korea/gateway/gateway';
import { gridCellOf } from '@/features/forecast/data/korea/kma/grid';
import { toShortRange, type ShortRange } from '@/features/forecast/data/korea/kma/short-range';
import {
  readShortRangePage,
  type ShortRangeRow,
} from '@/features/forecast/data/korea/kma/short-range-reply';
import { kstStamp } from '@/features/forecast/data/korea/kst';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import type { Position } from '@/features/places/domain/place';
import { DAY, type Instant } from '@/lib/time';

/** The largest page known to work. The 17:00 and 20:00 issues run just over it. */
const PAGE_SIZE = 1000;
/** Enough for the longest issue even in pages of 100 rows. */
const MAX_PAGES = 11;
const MAX_REACH = 6 * DAY;

/** One whole issue, or null if it is not out. */
export async function requestShortRange(
  gateway: Gateway,
  position: Position,
  issue: Instant,
): Promise<ShortRange | null> {
  const { nx, ny } = gridCellOf(position);
  const base = kstStamp(issue);
  const rows = new Map<string, ShortRangeRow>();
  let received = 0;

  for (let pageNo = 1; pageNo <= MAX_PAGES; pageNo++) {
    const page = readShortRangePage(
      await gateway('1360000/VilageFcstInfoService_2.0/getVilageFcst', {
        pageNo: String(pageNo),
        numOfRows: String(PAGE_SIZE),
        dataType: 'JSON',
        base_date: base.date,
        base_time: base.time,
        nx: String(nx),
        ny: String(ny),
      }),
    );
    received += page.size;
    if (received === 0) return null;

    const known = rows.size;
    for (const row of page.rows) {
      if (Math.abs(row.time - issue) <= MAX_REACH) rows.set(row.category + row.time, row);
    }
    // An empty or repeated page must not pass for the rest of the issue.
    if (rows.size === known) break;
    if (received >= page.totalCount) return toShortRange([...rows.values()], position);
  }
  throw new ForecastFailure('unreadable');
}
