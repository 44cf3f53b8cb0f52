import fc from 'fast-check';

import { createKoreaProvider } from '@/features/forecast/data/korea/korea-provider';
import { kstDate } from '@/features/forecast/data/korea/kst';
import { forecastSchema } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { mergeForecast } from '@/features/forecast/domain/merge-forecast';
import { addDays, HOUR, MINUTE } from '@/lib/time';

import { answerKorea } from '../../../../../dev/weather/korea-replies';
import { mutationsOf } from '../../../../../test/mutate-json';

const SEOUL = { lat: 37.5636, lon: 126.98 };
const MILD = {
  tempC: 12,
  humidity: 55,
  windMs: 2,
  precipMm: 0,
  sky: 'partly',
  isSnow: false,
  pm10: 41,
  pm25: 18,
};
const AIR = 'getMsrstnAcctoRltmMesureDnsty';
const EXTRAS = ['getMidTa', 'getMidLandFcst', 'getMsrstnList', AIR];

/** A time in March 2027, as in "10T08:20". */
const at = (dayAndTime) => Date.parse(`2027-03-${dayAndTime}+09:00`);
const result = (resultCode) =>
  new Response(JSON.stringify({ response: { header: { resultCode } } }));

/** A request in brief: a short-range issue as "10 0800 p1", anything else by its operation. */
function nameOf({ pathname, searchParams: query }) {
  if (!query.has('base_date')) return pathname.split('/').pop();
  return `${query.get('base_date').slice(6)} ${query.get('base_time')} p${query.get('pageNo')}`;
}

/** A place that keeps what it is sent. `fault` may answer a request in the stand-in's place. */
function openPlace(options) {
  const place = { weather: () => ({}), fault: () => undefined, position: SEOUL, ...options };
  const fetch = async (address) => {
    const url = new URL(address);
    place.urls.push(url);
    const answer = () =>
      answerKorea(url, place.now, (time) => ({ ...MILD, ...place.weather(time, url) }));
    return place.fault(nameOf(url), url, answer) ?? answer();
  };
  const provider = createKoreaProvider({ fetch }, 'secret+key');
  place.load = async (now) => {
    Object.assign(place, { now, urls: [] });
    const { held, position, onPartialUpdate } = place;
    const update = await provider.load({ position, now, held, onPartialUpdate });
    place.held = JSON.parse(JSON.stringify(mergeForecast(held, update, 'korea', now)));
    return { ...update, requests: place.urls.map(nameOf) };
  };
  place.pointAt = (time) => place.held.hours.find((point) => point.time === at(time));
  return place;
}

function expectWholeWeek({ hours, days }) {
  const hourlyTimes = hours
    .filter(({ spanHours, precipMm }) => spanHours === 1 && precipMm === 0)
    .map(({ time }) => time);
  const twoDays = Array.from({ length: 48 }, (_, hour) => at('10T00:00') + hour * HOUR);
  expect(hourlyTimes).toEqual(expect.arrayContaining(twoDays));

  for (let ahead = 0; ahead < 7; ahead++) {
    const date = addDays('2027-03-10', ahead);
    const day = days.find((outlook) => outlook.date === date);
    const covered = hours.reduce(
      (sum, { time, spanHours }) => sum + (kstDate(time) === date ? spanHours : 0),
      0,
    );
    expect(day).toMatchObject({ minC: 12, maxC: 12, rainChance: 20 });
    if (covered > 0) expect(covered).toBe(24);
    else expect(day.symbol).toBe('mostlyCloudy');
  }
}

describe('a new place', () => {
  test('takes six requests, each for its own cell, region or station', async () => {
    const place = openPlace();
    const { requests, air } = await place.load(at('10T08:40'));
    expect(requests).toEqual(['10 0800 p1', '09 2300 p1', ...EXTRAS]);
    expect(place.urls.map(({ searchParams }) => Object.fromEntries(searchParams))).toMatchObject([
      { nx: '60', ny: '127', dataType: 'JSON', base_date: '20270310' },
      { nx: '60', ny: '127' },
      { regId: '11B10101', tmFc: '202703100600', dataType: 'JSON' },
      { regId: '11B00000', tmFc: '202703100600' },
      { returnType: 'json' },
      { returnType: 'json', stationName: '중구', ver: '1.3' },
    ]);
    expect(air).toEqual({ station: '중구', time: at('10T08:00'), pm10: 41, pm25: 18 });
    expect(JSON.stringify(place.held)).not.toContain('secret');
  });

  test.each([...Array(24).keys()])('has all of today and a whole week in hour %d', async (hour) => {
    for (const minute of [5, 40]) {
      expectWholeWeek(await openPlace().load(at('10T00:00') + hour * HOUR + minute * MINUTE));
    }
  });

  test('has a whole week in the evening even if the 17:00 issue is still not out', async () => {
    const place = openPlace({
      fault: (name) => (name.includes('1700') ? result('03') : undefined),
    });
    expectWholeWeek(await place.load(at('10T18:40')));
  });

  test('needs only one issue before 02:10', async () => {
    expect((await openPlace().load(at('10T02:05'))).requests).toEqual(['09 2300 p1', ...EXTRAS]);
  });

  test("keeps the earlier issue's low, and takes everything else from the newer", async () => {
    const place = openPlace({
      weather: (_, url) => ({ tempC: nameOf(url).includes('2300') ? 3 : 9 }),
    });
    const { days } = await place.load(at('10T08:40'));
    expect([place.pointAt('10T08:00').tempC, place.pointAt('10T09:00').tempC]).toEqual([3, 9]);
    expect(days[0]).toMatchObject({ date: '2027-03-10', minC: 3, maxC: 9 });
  });

  test('on Jeju gets its air from Jeju', async () => {
    const place = openPlace({ position: { lat: 33.25, lon: 126.56 } });
    expect((await place.load(at('10T08:40'))).air.station).toBe('이도동');
  });
});

describe('a refresh', () => {
  test('asks for nothing and changes nothing until something new is out', async () => {
    const place = openPlace();
    const { receipt } = await place.load(at('10T08:40'));
    expect(await place.load(at('10T09:15'))).toStrictEqual({
      hours: [],
      days: [],
      receipt,
      requests: [],
    });
    expect((await place.load(at('10T09:25'))).requests).toEqual([AIR]);
  });

  test('every ten minutes for a day asks once for each issue and hourly reading', async () => {
    const place = openPlace();
    await place.load(at('09T23:50'));
    const requests = [];
    for (let now = at('10T00:00'); now < at('11T00:00'); now += 10 * MINUTE) {
      requests.push(...(await place.load(now)).requests);
      expectWholeWeek(place.held);
    }
    const shortRange = requests.filter((name) => !EXTRAS.includes(name));
    expect([shortRange.length, new Set(shortRange).size]).toEqual([10, 10]);
    expect(EXTRAS.map((extra) => requests.filter((name) => name === extra).length)).toEqual([
      2, 2, 0, 24,
    ]);
  });

  test("puts a new issue's first rain on the present hour", async () => {
    const place = openPlace();
    await place.load(at('10T12:00'));
    place.weather = (time) => ({
      tempC: 1,
      ...(time === at('10T14:00') && { precipMm: 2, isSnow: true }),
    });
    await place.load(at('10T14:15'));
    expect(place.pointAt('10T14:00')).toMatchObject({
      tempC: 12,
      precipMm: 2,
      symbol: 'heavySnow',
    });
    expect(place.pointAt('10T15:00')).toMatchObject({ tempC: 1, precipMm: 0 });
  });

  test.each([
    ['09T21:00', false],
    ['09T08:40', true],
    ['07T08:40', true],
  ])("after a last one at %s, needs last night's issue: %s", async (before, isNeeded) => {
    const place = openPlace();
    await place.load(at(before));
    const { requests } = await place.load(at('10T08:40'));
    expect(requests.includes('09 2300 p1')).toBe(isNeeded);
    expect(place.pointAt('10T08:00')).toMatchObject({ spanHours: 1 });
  });

  test.each([
    ['its receipt is damaged', '10T08:30', { receipt: { shortRange: 'soon' } }],
    ['the clock was set back', '20T08:30', {}],
  ])('starts afresh if %s', async (_, before, damage) => {
    const place = openPlace();
    await place.load(at(before));
    Object.assign(place.held, damage);
    expectWholeWeek(await place.load(at('10T08:40')));
  });
});

describe('the short range', () => {
  test.each([
    ['02', 944],
    ['05', 907],
    ['11', 835],
    ['14', 798],
    ['17', 1052],
    ['20', 1016],
    ['23', 980],
  ])('of %s:00 is paged to the last of its %d rows', async (hour, totalCount) => {
    const place = openPlace();
    const { hours, requests } = await place.load(at(`10T${hour}:20`));
    const { response } = await answerKorea(place.urls[0], place.now, () => MILD).json();
    expect(response.body.totalCount).toBe(totalCount);
    expect(requests.includes(`10 ${hour}00 p2`)).toBe(totalCount > 1000);
    expect(hours.at(-1)).toMatchObject({
      time: at(hour < '17' ? '13T21:00' : '14T21:00'),
      precipMm: 0,
    });
  });

  test('is the same from a server that cuts its pages to 100 rows', async () => {
    const place = openPlace({ fault: (_, url) => url.searchParams.set('numOfRows', '100') });
    const { hours } = await openPlace().load(at('10T17:20'));
    expect((await place.load(at('10T17:20'))).hours).toEqual(hours);
  });

  test.each([
    ['is missing', (name) => (name.endsWith('p2') ? result('03') : undefined)],
    ['repeats the first', (_, url) => url.searchParams.set('pageNo', '1')],
  ])('is refused whole if its second page %s', async (_, fault) => {
    await expect(openPlace({ fault }).load(at('10T17:20'))).rejects.toMatchObject({
      kind: 'unreadable',
    });
  });

  test('falls back to the previous issue once, and asks again only for the late one', async () => {
    const place = openPlace({
      fault: (name) => (name.includes('0800') ? result('03') : undefined),
    });
    expect((await place.load(at('10T08:21'))).requests).toEqual([
      '10 0800 p1',
      '10 0500 p1',
      '09 2300 p1',
      ...EXTRAS,
    ]);
    expect((await place.load(at('10T08:22'))).requests).toEqual([]);
    expect(await place.load(at('10T08:35'))).toMatchObject({ hours: [], requests: ['10 0800 p1'] });
  });

  test.each([
    ['03', 'unavailable', 2],
    ['30', 'refused', 1],
    ['22', 'throttled', 1],
  ])('answering code %s fails the load as %s after %d requests', async (code, kind, count) => {
    const place = openPlace({ fault: () => result(code) });
    await expect(place.load(at('10T08:40'))).rejects.toMatchObject({ kind });
    expect(place.urls).toHaveLength(count);
  });

  test("comes without last night's issue, which later only fills its gaps", async () => {
    const fault = (name) => (name.includes('2300') ? result('99') : undefined);
    const place = openPlace({ fault });
    const first = await place.load(at('10T09:30'));
    Object.assign(place, { fault: () => undefined, weather: () => ({ tempC: 3 }) });
    const { hours, requests } = await place.load(at('10T09:45'));
    expect(requests).toEqual(['09 2300 p1']);
    expect(hours.slice(0, 9).map(({ tempC }) => tempC)).toEqual(Array(9).fill(3));
    expect(hours.slice(9)).toEqual(first.hours);
  });
});

describe.each(EXTRAS)('when only %s', (operation) => {
  const failing = (respond) =>
    openPlace({ fault: (name) => (name === operation ? respond() : undefined) });
  afterEach(() => jest.useRealTimers());

  test.each([
    ['fails', '99', '10T08:49', '10T08:50'],
    ['is refused', '30', '10T10:39', '10T10:40'],
    ['has spent its quota', '22', '10T23:59', '11T00:00'],
  ])('%s, the forecast comes and that request rests', async (_, code, tooSoon, lateEnough) => {
    const place = failing(() => result(code));
    expect((await place.load(at('10T08:40'))).hours).toHaveLength(80);
    expect((await place.load(at(tooSoon))).requests).not.toContain(operation);
    expect((await place.load(at(lateEnough))).requests).toContain(operation);
  });

  test('is pending, the short range is delivered as a partial update', async () => {
    jest.useFakeTimers();
    const place = failing(() => new Promise(() => {}));
    place.onPartialUpdate = jest.fn();

    place.load(at('10T08:40'));
    await jest.advanceTimersByTimeAsync(100);

    const [partialUpdate] = place.onPartialUpdate.mock.lastCall;
    expect(partialUpdate.hours).toHaveLength(80);
  });

  test('times out, the load still succeeds', async () => {
    jest.useFakeTimers();
    const update = failing(() => new Promise(() => {})).load(at('10T08:40'));

    await jest.advanceTimersByTimeAsync(8_100);

    expect((await update).hours).toHaveLength(80);
  });
});

test.each(['09 2300 p1', ...EXTRAS])(
  'a mutated reply to %s gives a sound forecast or a clean failure',
  async (target) => {
    const now = at('10T01:00');
    const sound = openPlace();
    await sound.load(now);
    const url = sound.urls.find((asked) => nameOf(asked) === target);
    const text = await answerKorea(url, now, () => MILD).text();
    // With the short range already held, a run costs little more than the mutated reply.
    const { shortRange } = sound.held.receipt;
    const held = EXTRAS.includes(target) ? { ...sound.held, receipt: { shortRange } } : undefined;

    await fc.assert(
      fc.asyncProperty(mutationsOf(text), (mutated) => {
        const place = openPlace({
          held,
          fault: (name) => (name === target ? new Response(mutated) : undefined),
        });
        return place.load(now).then(
          () => forecastSchema.safeParse(place.held).success,
          (error) => error instanceof ForecastFailure && !held,
        );
      }),
    );
  },
  60_000,
);
