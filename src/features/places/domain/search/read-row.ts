import type { Position } from '@/features/places/domain/place';
import { keyAt } from '@/features/places/domain/search/key-lookup';
import {
  DIGITS,
  FIELD_SEPARATOR,
  NUMBER_WIDTH,
  ROW_SEPARATOR,
  ROWS_PER_BLOCK,
  STEPS_PER_DEGREE,
  unpackNumber,
  type PlaceIndex,
} from '@/features/places/domain/search/place-index';
import { unpackSpelling } from '@/features/places/domain/search/spelling';

type Area = Readonly<{
  region: string;
  country: string;
  countryName: string;
  timeZone: string;
  terms: string;
}>;

/** Either is empty where the row has none. */
type Spelling = Readonly<{ name: string; hangulTitle: string }>;

function cellAt(column: readonly string[], row: number): string {
  const position = row % ROWS_PER_BLOCK;
  return column[Math.floor(row / ROWS_PER_BLOCK)]!.split(ROW_SEPARATOR, position + 1)[position]!;
}

/** The place that a row names. A place is known by the row of its own name. */
export function placeAt(index: PlaceIndex, row: number): number {
  const facts = cellAt(index.facts, row);
  return facts.length === NUMBER_WIDTH ? unpackNumber(facts, 0) : row;
}

export function weightAt(index: PlaceIndex, row: number): number {
  return DIGITS.indexOf(index.weights.charAt(row));
}

export function spellingAt(index: PlaceIndex, row: number): Spelling {
  const [packed = '', hangulTitle = ''] = cellAt(index.spellings, row).split(FIELD_SEPARATOR);
  return { name: unpackSpelling(packed, keyAt(index, row)), hangulTitle };
}

export function positionOf(index: PlaceIndex, place: number): Position {
  const facts = cellAt(index.facts, place);
  return {
    lat: (unpackNumber(facts, 0) - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lon: (unpackNumber(facts, 1) - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  };
}

export function areaOf(index: PlaceIndex, place: number): Area {
  const area = index.areas[unpackNumber(cellAt(index.facts, place), 2)]!;
  const [country = '', zone, region = '', regionTerms] = area.split(FIELD_SEPARATOR);
  const { name, terms } = index.countries[country]!;
  const timeZone = index.timeZones[Number(zone)]!;
  return { region, country, countryName: name, timeZone, terms: regionTerms + terms };
}
