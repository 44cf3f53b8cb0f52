import { toShortRange } from '@/features/forecast/data/korea/kma/short-range';
import { readShortRangePage } from '@/features/forecast/data/korea/kma/short-range-reply';

const SEOUL = { lat: 37.57, lon: 126.98 };
const DRY = { TMP: '4', REH: '50', WSD: '1', SKY: '1', PTY: '0', POP: '0', PCP: '강수없음' };
const at = (dayAndHour) => Date.parse(`2027-02-${dayAndHour}:00+09:00`);

/** Steps are keyed by day and hour in February 2027, as in "10T15". */
function read(steps, reorder = (rows) => rows) {
  const item = Object.entries(steps).flatMap(([stamp, values]) =>
    Object.entries({ ...DRY, ...values }).map(([category, fcstValue]) => ({
      category,
      fcstDate: `202702${stamp.slice(0, 2)}`,
      fcstTime: `${stamp.slice(3)}00`,
      fcstValue,
    })),
  );
  const body = { items: { item: reorder(item) }, totalCount: item.length };
  const text = JSON.stringify({ response: { header: { resultCode: '00' }, body } });
  return toShortRange(readShortRangePage(text).rows, SEOUL);
}

test('snow stamped 16:00 falls from 15:00, while the readings stay at their own hour', () => {
  const { hours } = read({
    '10T15': { TMP: '-10', WSD: '5', REH: '65' },
    '10T16': { TMP: '0', PTY: '3', PCP: '1.0mm', SNO: '0.8cm' },
    '10T17': {},
  });
  expect(hours).toEqual([
    {
      time: at('10T15'),
      spanHours: 1,
      tempC: -10,
      feelsLikeC: expect.closeTo(-17.4, 1),
      humidity: 65,
      windMs: 5,
      precipMm: 1,
      symbol: 'snow',
      isNight: false,
    },
    expect.objectContaining({ time: at('10T16'), tempC: 0, precipMm: 0, symbol: 'clear' }),
  ]);
});

test("the first step's rain belongs to the hour before it", () => {
  const { leadIn } = read({ '10T15': { PTY: '1', PCP: '4.0mm' }, '10T16': {} });
  expect(leadIn).toEqual({ time: at('10T14'), precipMm: 4, symbol: 'rain' });
});

test('the coded day has three-hour spans, no wind speeds and a chance in place of amounts', () => {
  const { hours, days } = read({
    '12T23': { WSD: '2' },
    '13T00': { WSD: '3', PTY: '1', PCP: '2.0mm', POP: '90' },
    '13T03': { WSD: '3', PCP: '0' },
    '13T06': { WSD: '2', PTY: '1', PCP: '2', POP: '60' },
  });
  expect(hours).toMatchObject([
    { time: at('12T23'), spanHours: 1, windMs: 2, precipMm: 2 },
    { time: at('13T00'), spanHours: 3, windMs: 3, precipMm: 0 },
    {
      time: at('13T03'),
      spanHours: 3,
      windMs: null,
      feelsLikeC: 4,
      precipMm: null,
      symbol: 'rain',
    },
  ]);
  expect(days).toStrictEqual([
    { date: '2027-02-12', rainChance: 90 },
    { date: '2027-02-13', rainChance: 60 },
  ]);
});

test('missing steps leave rain unknown, and do not move the start of the codes', () => {
  const stamps = ['12T18', '12T19', '12T21', '12T22', '13T00', '13T06', '13T09'];
  const { hours } = read(Object.fromEntries(stamps.map((stamp) => [stamp, {}])));
  expect(hours.map(({ spanHours, windMs, precipMm }) => [spanHours, windMs, precipMm])).toEqual([
    [1, 1, 0],
    [1, 1, null],
    [1, 1, 0],
    [1, 1, null],
    [3, 1, null],
    [3, null, 0],
  ]);
});

test('values of ±900 and beyond are missing, and so is a blank', () => {
  const { hours, days } = read({
    '10T05': { REH: '-999', WSD: '900' },
    '10T06': { TMP: '-999', TMN: '-999.0', PCP: '-999', POP: '-999' },
    '10T07': { TMP: '' },
    '10T08': {},
  });
  expect(hours).toMatchObject([
    { time: at('10T05'), humidity: null, windMs: null, precipMm: null },
  ]);
  expect(days).toStrictEqual([{ date: '2027-02-10' }]);
});

test('a sea cell, where every temperature is masked, is no forecast', () => {
  expect(() => read({ '10T05': { TMP: '-999' }, '10T06': { TMP: '-999' } })).toThrow(
    'Forecast unreadable',
  );
});

test('a day has only the extremes that the issue gives', () => {
  const { days } = read({
    '10T14': {},
    '10T15': { TMX: '6.0' },
    '11T06': { TMN: '0.0' },
    '11T07': {},
  });
  expect(days).toStrictEqual([
    { date: '2027-02-10', maxC: 6, rainChance: 0 },
    { date: '2027-02-11', minC: 0, rainChance: 0 },
  ]);
});

test('rows that are repeated, out of order or impossibly dated change nothing', () => {
  const steps = { '10T15': { TMP: '7' }, '10T16': { PCP: '2.0mm' }, '10T17': {} };
  const jumbled = read({ ...steps, '30T10': {}, '10T25': {} }, (rows) =>
    [...rows, ...rows].reverse(),
  );
  expect(jumbled).toEqual(read(steps));
});

test('night follows the sun, which in February is up from about 07:25 to 18:05', () => {
  const { hours } = read({ '10T06': {}, '10T08': {}, '10T17': {}, '10T18': {}, '10T19': {} });
  expect(hours.map(({ isNight }) => isNight)).toEqual([true, false, false, true]);
});
