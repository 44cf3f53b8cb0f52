/**
 * Every name of every place, one row each, sorted by folded name. The columns are long strings
 * that are read where they lie, so loading builds nothing. See docs/place-search.md.
 */
export type PlaceIndex = Readonly<{
  /** Blocks of folded names, with a space before and after each name. */
  keys: readonly string[];
  /** Blocks of numbers. A place's own row has latitude, longitude and area; others point to it. */
  facts: readonly string[];
  /** Blocks of packed names as they are shown, each with its Hangul title if it has one. */
  spellings: readonly string[];
  /** One digit a row: how strongly the name suggests the place. */
  weights: string;
  /** Country code, time zone number, region and the region's qualifier terms. */
  areas: readonly string[];
  countries: Readonly<Record<string, Readonly<{ name: string; terms: string }>>>;
  timeZones: readonly string[];
}>;

export const ROWS_PER_BLOCK = 64;
export const ROW_SEPARATOR = '|';
export const FIELD_SEPARATOR = '~';
export const NUMBER_WIDTH = 3;
/** A step is about 110 m, far finer than any forecast. */
export const STEPS_PER_DEGREE = 1000;

/** Printable ASCII without the separators and the characters that JSON escapes. */
export const DIGITS =
  "!#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_`abcdefghijklmnopqrstuvwxyz{}";

/** Weights and scores share one scale: ten points are ten times the people. */
export function weightOfPopulation(population: number): number {
  return Math.round(10 * Math.log10(population));
}

export function packNumber(value: number): string {
  let digits = '';
  for (let rest = value; digits.length < NUMBER_WIDTH; rest = Math.floor(rest / DIGITS.length)) {
    digits = DIGITS.charAt(rest % DIGITS.length) + digits;
  }
  return digits;
}

export function unpackNumber(numbers: string, position: number): number {
  let value = 0;
  for (let at = position * NUMBER_WIDTH; at < (position + 1) * NUMBER_WIDTH; at += 1) {
    value = value * DIGITS.length + DIGITS.indexOf(numbers.charAt(at));
  }
  return value;
}
