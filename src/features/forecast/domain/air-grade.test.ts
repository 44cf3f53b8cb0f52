import { airGradeOf, isAirFresh } from '@/features/forecast/domain/air-grade';
import { HOUR, MINUTE } from '@/lib/time';

const reading = { station: '중구', time: Date.parse('2027-03-02T09:00+09:00'), pm10: 20, pm25: 9 };

test.each([
  [0, 0, 'good'],
  [30, 15, 'good'],
  [31, 15, 'moderate'],
  [30, 16, 'moderate'],
  [80, 35, 'moderate'],
  [81, 5, 'bad'],
  [5, 36, 'bad'],
  [150, 75, 'bad'],
  [151, 5, 'veryBad'],
  [90, 76, 'veryBad'],
  [null, 40, 'bad'],
  [45, null, 'moderate'],
])('PM10 %s with PM2.5 %s is %s', (pm10, pm25, grade) => {
  expect(airGradeOf({ ...reading, pm10, pm25 })).toBe(grade);
});

test('a reading is fresh for three hours, and not before it was taken', () => {
  const ages = [-MINUTE, 0, 3 * HOUR, 3 * HOUR + MINUTE];
  expect(ages.map((age) => isAirFresh(reading, reading.time + age))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
