import type { Instant } from '@/lib/time';

import { measurementRows, stationRows } from './korea-air-rows';
import { midSkyRows, midTemperatureRows, shortRangeRows } from './korea-kma-rows';
import type { SampleHour } from './sample-days';

type RowMaker = (
  query: URLSearchParams,
  now: Instant,
  weatherAt: (time: Instant) => SampleHour,
) => object[];

const OPERATIONS: Record<string, RowMaker> = {
  '/1360000/VilageFcstInfoService_2.0/getVilageFcst': shortRangeRows,
  '/1360000/MidFcstInfoService/getMidTa': midTemperatureRows,
  '/1360000/MidFcstInfoService/getMidLandFcst': midSkyRows,
  '/B552584/MsrstnInfoInqireSvc/getMsrstnList': stationRows,
  '/B552584/ArpltnInforInqireSvc/getMsrstnAcctoRltmMesureDnsty': measurementRows,
};

function reply(resultCode: string, resultMsg: string, body?: object): Response {
  return new Response(JSON.stringify({ response: { header: { resultCode, resultMsg }, body } }), {
    headers: { 'Content-Type': 'application/json;charset=UTF-8' },
  });
}

/** Stands in for data.go.kr: KMA's forecasts and AirKorea's readings, made from sample weather. */
export function answerKorea(
  url: URL,
  now: Instant,
  weatherAt: (time: Instant) => SampleHour,
): Response {
  const rows = OPERATIONS[url.pathname]?.(url.searchParams, now, weatherAt);
  if (!rows) return reply('12', 'NO_OPENAPI_SERVICE_ERROR');

  const pageNo = Number(url.searchParams.get('pageNo') ?? 1);
  const numOfRows = Number(url.searchParams.get('numOfRows') ?? 10);
  const page = rows.slice((pageNo - 1) * numOfRows, pageNo * numOfRows);
  const paging = { pageNo, numOfRows, totalCount: rows.length };

  const isAirKorea = url.pathname.startsWith('/B552584/');
  if (isAirKorea) return reply('00', 'NORMAL_CODE', { items: page, ...paging });
  if (page.length === 0) return reply('03', 'NO_DATA');
  return reply('00', 'NORMAL_SERVICE', { dataType: 'JSON', items: { item: page }, ...paging });
}
