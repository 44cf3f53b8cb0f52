import { kstDate, kstHour } from '@/features/forecast/data/korea/kst';
import { HOUR, MINUTE, type Instant } from '@/lib/time';

import type { SampleHour } from './sample-days';

const STATIONS = [
  { name: '중구', addr: '서울 중구', lat: 37.56, lon: 126.98 },
  { name: '옥천동', addr: '강원 강릉시', lat: 37.76, lon: 128.9 },
  { name: '둔산동', addr: '대전 서구', lat: 36.35, lon: 127.38 },
  { name: '수창동', addr: '대구 중구', lat: 35.87, lon: 128.58 },
  { name: '농성동', addr: '광주 서구', lat: 35.15, lon: 126.89 },
  { name: '연산동', addr: '부산 연제구', lat: 35.18, lon: 129.08 },
  { name: '이도동', addr: '제주 제주시', lat: 33.5, lon: 126.53 },
];

export function stationRows(): object[] {
  return STATIONS.map(({ name, addr, lat, lon }) => ({
    stationName: name,
    addr,
    mangName: '도시대기',
    item: 'PM10, PM2.5',
    dmX: String(lat),
    dmY: String(lon),
  }));
}

/** Midnight is 24:00 of the day that it ends. */
function dataTime(time: Instant): string {
  const hour = String(kstHour(time - HOUR) + 1).padStart(2, '0');
  return `${kstDate(time - HOUR)} ${hour}:00`;
}

export function measurementRows(
  query: URLSearchParams,
  now: Instant,
  weatherAt: (time: Instant) => SampleHour,
): object[] {
  if (!STATIONS.some(({ name }) => name === query.get('stationName'))) return [];
  const newest = Math.floor((now - 15 * MINUTE) / HOUR) * HOUR;
  return Array.from({ length: 23 }, (_, hoursAgo) => {
    const time = newest - hoursAgo * HOUR;
    const { pm10, pm25 } = weatherAt(time);
    return {
      dataTime: dataTime(time),
      pm10Value: pm10.toFixed(0),
      pm10Flag: null,
      pm25Value: pm25.toFixed(0),
      pm25Flag: null,
    };
  });
}
