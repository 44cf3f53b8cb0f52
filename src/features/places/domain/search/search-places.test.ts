import fc from 'fast-check';

import { searchBundledPlaces as search } from '@/features/places/data/bundled-places';

const matchesOf = (query) => search(query).matches ?? [];
const label = ({ name, region, country }) => [name, region, country].filter(Boolean).join(', ');
const bracketed = ({ text, mark }) =>
  mark ? `${text.slice(0, mark[0])}[${text.slice(...mark)}]${text.slice(mark[1])}` : text;

describe.each(
  Object.entries({
    prefixes: { osl: 'Oslo', vanc: 'Vancouver, British', 'san fr': 'San Francisco, California' },
    'case, width and spaces': {
      ' LOS   angeles ': 'Los Angeles',
      abudhabi: 'Abu Dhabi',
      ｒｏｍｅ: 'Rome',
    },
    punctuation: { 'coeur dalene': "Coeur d'Alene", 'stoke on trent': 'Stoke-on-Trent' },
    accents: { wroclaw: 'Wrocław', luebeck: 'Lübeck', aalesund: 'Ålesund' },
    'decomposed text': { ['Malmö'.normalize('NFD')]: 'Malmö', ['속초'.normalize('NFD')]: 'Sokcho' },
    'local and former names': { Wien: 'Vienna', Calcutta: 'Kolkata', Taegu: 'Daegu' },
    'local scripts': {
      广州: 'Guangzhou',
      廣州: 'Guangzhou',
      京都: 'Kyoto',
      αθηνα: 'Athens',
      Київ: 'Kyiv',
      เชียงใหม่: 'Chiang Mai',
      القاهرة: 'Cairo',
    },
    'everyday names': { LA: 'Los Angeles', vegas: 'Las Vegas', maui: 'Kahului', 괌: 'Hagåtña' },
    'regions and countries alone': { bavaria: 'Munich', iceland: 'Reykjavík', 경기도: 'Suwon' },
    'postcodes and stop words': {
      'seattle wa 98101': 'Seattle',
      'oslo weather': 'Oslo',
      '서울 날씨': 'Seoul',
    },
    'a later word': { janeiro: 'Rio de Janeiro' },
    'St, Mt and Ft': {
      'st paul': 'Saint Paul, Minnesota',
      'saint louis': 'St. Louis, Missouri',
      'mt gambier': 'Mount Gambier',
      'Ft. Worth': 'Fort Worth',
    },
    'a region or country': {
      'athens ga': 'Athens, Georgia',
      'sydney ns': 'Sydney, Nova Scotia',
      'canada london': 'London, Ontario',
      'manchester new h': 'Manchester, New Hampshire',
      'Richmond, VA, USA': 'Richmond, Virginia',
      'boston lincolnshire': 'Boston, England',
      '경상남도 고성군': 'Goseong-gun, South Gyeongsang',
      '중구 대구': 'Jung-gu, Daegu',
      대전서구: 'Seo-gu, Daejeon',
      '포항 남구': 'Nam-gu, Pohang',
    },
    'one typo': {
      amsterdm: 'Amsterdam',
      pheonix: 'Phoenix',
      miammi: 'Miami',
      xhicago: 'Chicago',
      부싼: 'Busan',
      'portlnd maine': 'Portland, Maine',
      'toledo spian': 'Toledo, Castille',
    },
    'Korean names': {
      해운대: 'Haeundae-gu',
      용인시: 'Yongin',
      광주시: 'Gwangju, Gyeonggi',
      mapo: 'Mapo-gu',
      안산: 'Ansan',
      후쿠오카: 'Fukuoka',
      빈: 'Vienna',
    },
    'half-composed Hangul and initials': { 울사: 'Ulsan', 광ㅈ: 'Gwangju', ㅎㅇㄷ: 'Haeundae-gu' },
    'Korean neighbourhoods': {
      홍대: 'Mapo-gu',
      판교역: 'Bundang-gu',
      itaewon: 'Yongsan-gu',
      '서울 마포구 연남동': 'Mapo-gu',
      평창: 'Pyeongchang-gun',
    },
    'small towns': { hallstatt: 'Hallstatt', akaroa: 'Akaroa' },
  }),
)('finds a place by %s', (_kind, cases) => {
  test.each(Object.entries(cases))('%s gives %s', (query, start) => {
    expect(label(matchesOf(query)[0]).slice(0, start.length)).toBe(start);
  });
});

test.each([
  ['', 'tooShort'],
  [' o. ', 'tooShort'],
  ['ㅅ', 'tooShort'],
  ['zxcvbnm', 'none'],
  ['is it raining', 'none'],
  ['90210', 'none'],
  ['x'.repeat(100), 'none'],
  ['x'.repeat(101), 'tooLong'],
])('"%s" is %s', (query, kind) => {
  expect(search(query)).toEqual({ kind });
});

test('a match has all that a saved place needs', () => {
  expect(matchesOf('서우')[0]).toEqual({
    name: 'Seoul',
    title: { text: '서울', mark: [0, 2] },
    region: 'Seoul',
    country: 'KR',
    countryName: 'South Korea',
    lat: 37.566,
    lon: 126.978,
    timeZone: 'Asia/Seoul',
  });
});

test.each([
  ['sao pa', '[São Pa]ulo', undefined],
  ['koel', '[Köl]n', undefined],
  ['ft wor', '[Fort Wor]th', undefined],
  ['janeiro', 'Rio de [Janeiro]', undefined],
  ['athens ga', '[Athens]', undefined],
  ['ㄱㄴㄱ', '[강남구]', undefined],
  ['munchen', 'Munich', '[München]'],
  ['홍대', '마포구', '[홍대]'],
])('%s is shown as %s', (query, title, otherName) => {
  const [match] = matchesOf(query);
  expect(bracketed(match.title)).toBe(title);
  expect(match.otherName && bracketed(match.otherName)).toBe(otherName);
});

test('a correction comes after a real match, however large its place', () => {
  expect(
    matchesOf('bussan')
      .slice(0, 2)
      .map(({ name }) => name),
  ).toEqual(['Bussang', 'Busan']);
});

test('small towns that start like a mistyped city leave it the last row', () => {
  expect(
    matchesOf('lees')
      .map(({ name }) => name)
      .indexOf('Leeds'),
  ).toBe(4);
});

test.each([
  ['springfield', true],
  ['중구', true],
  ['springfield oregon', false],
  ['osl', false],
])('%s has more namesakes: %s', (query, hasMore) => {
  expect(search(query).hasMoreNamesakes).toBe(hasMore);
});

test('a county tells namesakes in one region apart, and finds them', () => {
  expect(matchesOf('newport england').map(label)).toContain('Newport, Essex, England, GB');
  expect(label(matchesOf('newport essex')[0])).toBe('Newport, Essex, England, GB');
});

test('no string makes search throw', () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const anyText = fc.oneof(
    ...['binary', 'grapheme', 'grapheme-ascii', codeUnit].map((unit) =>
      fc.string({ unit, maxLength: 110 }),
    ),
  );
  fc.assert(
    fc.property(anyText, (query) => {
      expect(['tooShort', 'tooLong', 'none', 'found']).toContain(search(query).kind);
    }),
    { numRuns: 1000 },
  );
});

test('a result has up to five rows that differ, each with one mark inside its text', () => {
  const unit = fc.constantFrom(...'aeilnorstü ,서구산동ㅅㅇㄱкаمン山', 'san ', 'st ', 'new');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 5 }), (query) => {
      const matches = matchesOf(query);
      fc.pre(matches.length > 0);
      const looks = matches.map((match) =>
        [match.title.text, match.region, match.countryName].join(),
      );
      expect(matches.length).toBeLessThanOrEqual(5);
      expect(new Set(looks).size).toBe(matches.length);
      for (const { text, mark } of matches.map(({ title, otherName }) => otherName ?? title)) {
        expect(mark[0]).toBeGreaterThanOrEqual(0);
        expect(mark[1]).toBeGreaterThan(mark[0]);
        expect(mark[1]).toBeLessThanOrEqual(text.length);
      }
    }),
    { numRuns: 500 },
  );
});
