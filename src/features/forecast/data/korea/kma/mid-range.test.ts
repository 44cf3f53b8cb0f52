import { toMidRange } from '@/features/forecast/data/korea/kma/mid-range';
import { readMidRangeDays } from '@/features/forecast/data/korea/kma/mid-range-reply';

const MORNING = Date.parse('2027-02-25T06:00+09:00');

function read(item, issue = MORNING) {
  const body = { items: { item: [item] }, totalCount: 1 };
  const text = JSON.stringify({ response: { header: { resultCode: '00' }, body } });
  return toMidRange(readMidRangeDays(text), issue);
}

test('days count from the date of the issue, and margins and markers are not temperatures', () => {
  const item = { taMin4: 0, taMin4Low: 2, taMax4: 7, taMax4High: 1, taMin5: -999, taMax5: -1 };
  expect(read(item).days).toStrictEqual([
    { date: '2027-03-01', minC: 0, maxC: 7 },
    { date: '2027-03-02', maxC: -1 },
  ]);
});

test('a day takes the wetter of its halves', () => {
  const item = {
    wf4Am: '흐리고 비',
    wf4Pm: '맑음',
    rnSt4Am: 70,
    rnSt4Pm: 10,
    wf8: '맑음',
    rnSt8: 0,
  };
  expect(read(item).days).toStrictEqual([
    { date: '2027-03-01', rainChance: 70, symbol: 'rain' },
    { date: '2027-03-05', rainChance: 0, symbol: 'clear' },
  ]);
});

test.each([
  ['구름많음', 'mostlyCloudy'],
  ['구름 많음 ', 'mostlyCloudy'],
  ['흐림', 'cloudy'],
  ['구름많고  비', 'rain'],
  ['흐리고 눈', 'snow'],
  ['흐리고 비 / 눈', 'sleet'],
  ['구름많고 소나기', 'rainShowers'],
  ['황사', undefined],
])('the words %j show as %s', (wf4Am, symbol) => {
  expect(read({ wf4Am, rnSt4Am: 40 }).days).toEqual([
    { date: '2027-03-01', rainChance: 40, symbol },
  ]);
});

test.each([[{ wf4Am: '', wf4Pm: '', rnSt4Am: 0, rnSt4Pm: 0 }], [{ taMin4: 0, taMax4: 0 }], [{}]])(
  '%j is a false success',
  (item) => {
    expect(() => read(item)).toThrow('Forecast unavailable');
  },
);

test("last evening's issue, sent in place of the morning's, is dated from yesterday", () => {
  const lastEvening = Date.parse('2027-02-24T18:00+09:00');
  const expected = { issue: lastEvening, days: [{ date: '2027-03-01', minC: 1, maxC: 8 }] };
  expect(read({ taMin5: 1, taMax5: 8 }, lastEvening)).toEqual(expected);
  expect(read({ taMin5: 1, taMax5: 8 }, MORNING)).toEqual(expected);
});
