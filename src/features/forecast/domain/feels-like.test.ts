import { feelsLike } from '@/features/forecast/domain/feels-like';
import { toCelsius, toFahrenheit } from '@/lib/temperature';

// From Environment Canada's wind chill chart.
test.each([
  [5, 10, 3],
  [0, 20, -5],
  [-10, 30, -20],
  [-30, 50, -49],
])('%i °C in a wind of %i km/h feels like %i°', (tempC, windKmh, expected) => {
  expect(Math.abs(feelsLike(tempC, windKmh / 3.6, 50) - expected)).toBeLessThanOrEqual(0.5);
});

// From the US National Weather Service's heat index chart.
test.each([
  [90, 50, 95],
  [96, 65, 121],
  [100, 40, 109],
  [86, 90, 105],
])('%i °F at %i%% feels like %i °F', (tempF, humidity, expected) => {
  const feelsF = toFahrenheit(feelsLike(toCelsius(tempF), 0, humidity));
  expect(Math.abs(feelsF - expected)).toBeLessThanOrEqual(1.1);
});

test('the wind threshold is in m/s and the formula in km/h', () => {
  expect(feelsLike(-10, 1.3, 50)).toBe(-10);
  expect(Math.round(feelsLike(-10, 5, 50))).toBe(-17);
});

test('each heat adjustment applies only inside its own range', () => {
  expect(Math.round(feelsLike(45, 0, 10))).toBe(42);
  expect(toFahrenheit(feelsLike(toCelsius(95), 0, 5))).toBeCloseTo(88.2, 1);
  expect(toFahrenheit(feelsLike(toCelsius(82), 0, 100))).toBeCloseTo(96, 0);
});

test('it is the air temperature in mild weather, or when wind or humidity is unknown', () => {
  expect(feelsLike(10.1, 20, 90)).toBe(10.1);
  expect(feelsLike(26.9, 0, 100)).toBe(26.9);
  expect(feelsLike(-5, null, 50)).toBe(-5);
  expect(feelsLike(35, 0, null)).toBe(35);
});

test('zero is a value, not a gap', () => {
  expect(Math.round(feelsLike(0, 5, 0))).toBe(-5);
  expect(Math.round(feelsLike(35, 0, 0))).toBe(31);
});
