import { midRangeIssueAt } from '@/features/forecast/data/korea/kma/issue-times';
import { requestMidRange } from '@/features/forecast/data/korea/kma/mid-range-request';
import { regionsOf } from '@/features/forecast/data/korea/kma/regions';
import type { LoadContext } from '@/features/forecast/data/korea/load-context';
import { overlay } from '@/features/forecast/data/korea/overlay';
import { askIfDue } from '@/features/forecast/data/korea/rationing';
import type { Receipt } from '@/features/forecast/data/korea/receipt';
import type { DayOutlook } from '@/features/forecast/domain/forecast';
import type { LocalDate } from '@/lib/time';

type Loaded = Readonly<{ days: DayOutlook[]; receipt: Pick<Receipt, 'midTemperature' | 'midSky'> }>;

/** The days after the short range, which is the finer forecast where the two overlap. */
export async function loadMidRange(
  { gateway, position, now, receipt }: LoadContext,
  shortRangeEnd: LocalDate,
): Promise<Loaded> {
  const issue = midRangeIssueAt(now, shortRangeEnd);
  const { town, area } = regionsOf(position);
  const [temperature, sky] = await Promise.all([
    askIfDue(receipt.midTemperature, issue, now, () =>
      requestMidRange(gateway, 'getMidTa', town, issue),
    ),
    askIfDue(receipt.midSky, issue, now, () =>
      requestMidRange(gateway, 'getMidLandFcst', area, issue),
    ),
  ]);
  return {
    days: overlay(now, temperature.answer, sky.answer).days.filter(
      ({ date }) => date > shortRangeEnd,
    ),
    receipt: { midTemperature: temperature.mark, midSky: sky.mark },
  };
}
