export type Unit = 'C' | 'F';

export function toFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function toCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

/** Rounds halves upward. The nudge keeps a sum such as 8.2 − 0.7 from landing just under its half. */
export function roundDegrees(value: number): number {
  return Math.floor(value + 0.5 + 1e-9);
}

export function wholeDegrees(celsius: number, unit: Unit): number {
  return roundDegrees(unit === 'F' ? toFahrenheit(celsius) : celsius);
}

/** The size of a difference. It has no offset in °F, only a scale. */
export function wholeDegreesApart(differenceC: number, unit: Unit): number {
  return roundDegrees(Math.abs(differenceC) * (unit === 'F' ? 1.8 : 1));
}
