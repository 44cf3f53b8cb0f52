import { stationsFor } from '@/features/forecast/data/korea/airkorea/air-choice';
import {
  requestReading,
  requestStations,
} from '@/features/forecast/data/korea/airkorea/air-request';

const NOW = Date.parse('2027-04-01T00:40+09:00');
const MIDNIGHT = Date.parse('2027-04-01T00:00+09:00');

// AirKorea has been known to count no rows while sending some.
const reply = (items) =>
  JSON.stringify({ response: { body: { totalCount: 0, items }, header: { resultCode: '00' } } });

describe('a reading', () => {
  const row = (fields) => ({
    dataTime: '2027-03-31 24:00',
    pm10Value: '44',
    pm25Value: '0',
    pm10Flag: null,
    pm25Flag: null,
    ...fields,
  });

  async function read(rowsByStation) {
    const gateway = jest.fn(async (_, { stationName }) => reply(rowsByStation[stationName]));
    const reading = await requestReading(gateway, Object.keys(rowsByStation), NOW);
    return { reading, requests: gateway.mock.calls.length };
  }

  test('at 24:00 is from the first moment of the next date', async () => {
    expect(await read({ near: [row()], far: [row()] })).toEqual({
      reading: { station: 'near', time: MIDNIGHT, pm10: 44, pm25: 0 },
      requests: 1,
    });
  });

  test.each([
    ['dashes', [row({ pm10Value: '-', pm25Value: '-' })]],
    ['nulls', [row({ dataTime: null, pm10Value: null, pm25Value: null })]],
    ['no PM2.5', [row({ pm25Value: '' })]],
    ['a flagged value', [row({ pm10Flag: '자료이상' })]],
    ['an absurd value', [row({ pm10Value: '-999' })]],
    ['a time from months ago', [row({ dataTime: '2026-11-02 09:00' })]],
    ['no rows', []],
  ])('comes from the next station when the nearest sends %s', async (_, near) => {
    const { reading } = await read({ near, far: [row({ pm10Value: '90' })] });
    expect(reading).toMatchObject({ station: 'far', pm10: 90 });
  });

  test('is the newest row with a value, whatever rows surround it', async () => {
    const { reading } = await read({
      near: [
        row({ dataTime: null }),
        row({ dataTime: '2027-03-31 22:00', pm10Value: '22' }),
        row({ pm10Value: '-', pm25Value: '-' }),
        row({ dataTime: '2027-03-31 23:00', pm10Value: '23' }),
      ],
    });
    expect(reading).toMatchObject({ pm10: 23 });
  });

  test('makes do with one kind of dust, but never with neither', async () => {
    const silent = [row({ pm10Value: '-', pm25Value: null })];
    const { reading } = await read({ near: [row({ pm25Value: '-' })], far: silent });
    expect(reading).toEqual({ station: 'near', time: MIDNIGHT, pm10: 44, pm25: null });
    expect(await read({ near: silent, far: silent })).toEqual({ reading: undefined, requests: 2 });
  });
});

describe('the stations of a place', () => {
  const station = (stationName, kmNorth, mangName = '도시대기') => ({
    stationName,
    mangName,
    dmX: String(36 + kmNorth / 111),
    dmY: '128',
  });
  const choose = async (rows) =>
    stationsFor({ lat: 36, lon: 128 }, await requestStations(async () => reply(rows)));

  test('are the nearest three, with town air before roadside air', async () => {
    const unplaced = { ...station('unplaced', 0), dmX: null };
    const rows = [
      station('d', 12),
      station('road', 1, '도로변대기'),
      unplaced,
      station('c', 9),
      station('a', 3),
    ];
    expect(await choose(rows)).toEqual(['a', 'road', 'c']);
  });

  test('leave out spares that are far beyond the nearest', async () => {
    expect(await choose([station('mainland', 130), station('island', 4)])).toEqual(['island']);
  });

  test('cannot be chosen from an empty list', async () => {
    await expect(choose([])).rejects.toMatchObject({ kind: 'unavailable' });
  });
});
