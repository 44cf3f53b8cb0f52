import { gridCellOf } from '@/features/forecast/data/korea/kma/grid';

test.each([
  ['Seoul', 37.5636, 126.98, 60, 127],
  ['Busan', 35.177, 129.077, 98, 76],
  ['Daegu', 35.8685, 128.6036, 89, 90],
  ['Incheon', 37.4532, 126.7074, 55, 124],
  ['Gwangju', 35.157, 126.8534, 58, 74],
  ['Daejeon', 36.3471, 127.3866, 67, 100],
  ['Ulsan', 35.5354, 129.3137, 102, 84],
  ['Sejong', 36.48, 127.2891, 66, 103],
  ['Gangneung', 37.7491, 128.8785, 92, 131],
  ['Jeju', 33.4857, 126.5003, 52, 38],
  ['Heuksan', 34.6798, 125.4313, 33, 64],
  ['Ulleung', 37.4806, 130.9038, 127, 127],
  ['Dokdo', 37.2414, 131.8648, 144, 123],
  ["KMA's worked example", 37.488201, 126.92981, 59, 125],
])('%s lies in the cell that KMA lists', (_, lat, lon, nx, ny) => {
  expect(gridCellOf({ lat, lon })).toEqual({ nx, ny });
});
