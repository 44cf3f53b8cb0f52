import fc from 'fast-check';

import { readNorwayReply } from '@/features/forecast/data/norway/read-reply';
import { conditionOf } from '@/features/forecast/data/norway/symbols';
import { fallOf, isWetCondition } from '@/features/forecast/domain/condition';
import { forecastSchema } from '@/features/forecast/domain/forecast';
import { ForecastFailure } from '@/features/forecast/domain/forecast-provider';
import { endOf } from '@/features/forecast/domain/timeline';

import { mutationsOf } from '../../../../../test/mutate-json';

const period = (mm, code = 'rain') => ({
  summary: { symbol_code: code },
  details: { precipitation_amount: mm },
});
const step = (hour, details = {}, periods = { next_1_hours: period(0) }) => ({
  time: `2027-01-07T${String(hour).padStart(2, '0')}:00:00Z`,
  data: { instant: { details: { air_temperature: hour, ...details } }, ...periods },
});
const reply = (...timeseries) => JSON.stringify({ properties: { timeseries } });

const mixed = reply(
  step(
    4,
    { wind_speed: 5, relative_humidity: 80 },
    { next_1_hours: period(0.2, 'lightrainshowers_night'), next_6_hours: period(9) },
  ),
  step(5, {}, { next_1_hours: period(0.4) }),
  step(6, {}, { next_6_hours: period(3), next_12_hours: { summary: { symbol_code: 'fog' } } }),
  step(12, {}, {}),
);

test('each hour of rain is taken once, and the last step has none to give', () => {
  const points = readNorwayReply(mixed);
  expect(points.map((point) => [point.spanHours, point.precipMm])).toEqual([
    [1, 0.2],
    [1, 0.4],
    [6, 3],
    [6, null],
  ]);
  expect(points[0]).toMatchObject({
    time: Date.UTC(2027, 0, 7, 4),
    tempC: 4,
    humidity: 80,
    windMs: 5,
    feelsLikeC: expect.closeTo(0.07, 1),
    symbol: 'rainShowers',
    isNight: true,
  });
});

test('steps that are repeated or out of order are put right', () => {
  const points = readNorwayReply(reply(step(3), step(1), step(2), step(1)));
  expect(points.map(({ tempC }) => tempC)).toEqual([1, 2, 3]);
});

test('a broken or absurd step costs only that step, and an absurd value only that value', () => {
  const points = readNorwayReply(
    reply(
      step(1, { air_temperature: 999 }),
      { time: 'soon' },
      step(3, { wind_speed: -4, relative_humidity: 400 }, { next_1_hours: period(-1) }),
    ),
  );
  expect(points).toMatchObject([{ tempC: 3, windMs: null, humidity: null, precipMm: null }]);
});

test('an hourly step without its own amount does not borrow the six-hour one', () => {
  const [first] = readNorwayReply(reply(step(1, {}, { next_6_hours: period(9) }), step(2)));
  expect(first).toMatchObject({ spanHours: 1, precipMm: null });
});

test('a step without a symbol code keeps its precipitation amount', () => {
  const [point] = readNorwayReply(reply(step(1, {}, { next_1_hours: period(2.6, null) })));

  expect(point).toMatchObject({ precipMm: 2.6, symbol: null });
});

test('every wet symbol code keeps what falls and its thunder', () => {
  for (const strength of ['light', '', 'heavy']) {
    for (const fall of ['rain', 'sleet', 'snow']) {
      for (const kind of ['', 'andthunder', 'showers_day', 'showersandthunder_polartwilight']) {
        const condition = conditionOf(strength + fall + kind);
        expect([isWetCondition(condition), fallOf(condition)]).toEqual([true, fall]);
        expect(condition.endsWith('Thunder')).toBe(kind.includes('thunder'));
      }
    }
  }
});

test.each([
  ['clearsky_night', 'clear'],
  ['fair_day', 'fair'],
  ['partlycloudy_polartwilight', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['fog', 'fog'],
  ['lightssleetshowersandthunder_day', 'sleetThunder'],
  ['lightssnowshowersandthunder_night', 'snowThunder'],
  ['meteors', null],
])('%s reads as %s', (code, condition) => {
  expect(conditionOf(code)).toBe(condition);
});

test('a damaged reply gives a sound timeline or a clean failure', () => {
  fc.assert(
    fc.property(mutationsOf(mixed), (text) => {
      let points;
      try {
        points = readNorwayReply(text);
      } catch (error) {
        return error instanceof ForecastFailure;
      }
      forecastSchema.shape.hours.parse(points);
      return points.slice(1).every((point, index) => endOf(points[index]) <= point.time);
    }),
    { numRuns: 600 },
  );
});
