import { regionsOf } from '@/features/forecast/data/korea/kma/regions';
import { TOWNS } from '@/features/forecast/data/korea/kma/towns';

test.each([
  ['Seoul', 37.5636, 126.98, '11B10101', '11B00000'],
  ['Incheon', 37.4532, 126.7074, '11B20201', '11B00000'],
  ['Baengnyeong', 37.97, 124.71, '11A00101', '11B00000'],
  ['Busan', 35.1, 129.03, '11H20201', '11H20000'],
  ['Daegu', 35.8685, 128.6036, '11H10701', '11H10000'],
  ['Ulleung', 37.4806, 130.9038, '11E00101', '11H10000'],
  ['Gwangju', 35.157, 126.8534, '11F20501', '11F20000'],
  ['Mokpo', 34.8, 126.4, '21F20801', '11F20000'],
  ['Gunsan', 35.97, 126.73, '21F10501', '11F10000'],
  ['Sejong', 36.48, 127.2891, '11C20404', '11C20000'],
  ['Cheongju', 36.63, 127.48, '11C10301', '11C10000'],
  ['Chuncheon', 37.88, 127.73, '11D10301', '11D10000'],
  ['Gangneung', 37.7491, 128.8785, '11D20501', '11D20000'],
  ['Jeju', 33.4857, 126.5003, '11G00201', '11G00000'],
])('%s has its own town and area', (_, lat, lon, town, area) => {
  expect(regionsOf({ lat, lon })).toEqual({ town, area });
});

test('every town can be reached, and together they make up ten areas', () => {
  const regions = TOWNS.map(regionsOf);
  expect(regions.map(({ town }) => town)).toEqual(TOWNS.map(({ code }) => code));
  expect(new Set(regions.map(({ area }) => area)).size).toBe(10);
});
