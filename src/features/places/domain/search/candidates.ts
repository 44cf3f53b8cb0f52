import {
  byWeight,
  hasKey,
  hasPrefix,
  rowsContinuing,
  rowsNamed,
  type RowRange,
} from '@/features/places/domain/search/key-lookup';
import type { PlaceIndex } from '@/features/places/domain/search/place-index';
import { fitQualifier, type QualifierFit } from '@/features/places/domain/search/qualifier';
import { areaOf, placeAt } from '@/features/places/domain/search/read-row';
import type { Reading } from '@/features/places/domain/search/readings';

export type Candidate = Readonly<{
  row: number;
  place: number;
  /** The start of the row's key that the query accounts for. */
  matched: string;
  fit: QualifierFit;
  weight: number;
  score: number;
}>;

// More than are shown, to tell whether namesakes were left out.
const PLACES_PER_LOOKUP = 8;
// A short prefix has thousands of rows, of which a qualifier may fit none.
const MAX_PREFIX_ROWS = 40;

const PARTIAL_QUALIFIER_PENALTY = 12;
// The longer a name, the less likely that it is typed on the way to another.
const WHOLE_NAME_BONUS_PER_LETTER = 4;
const MAX_WHOLE_NAME_BONUS = 20;
// Other names weigh less so that they don't crowd prefixes. Typed in full, they get some back.
const WHOLE_OTHER_NAME_BONUS = 5;

function collect(
  index: PlaceIndex,
  { name, qualifier }: Reading,
  rows: RowRange,
  minWeight: number,
  maxRows: number,
): Candidate[] {
  const found = new Map<number, Candidate>();
  let rowsRead = 0;
  for (const { row, weight } of byWeight(index, rows, minWeight)) {
    const place = placeAt(index, row);
    const fit = qualifier.length ? fitQualifier(qualifier, areaOf(index, place).terms) : 'whole';
    if (fit !== 'none' && !found.has(place)) {
      const score = fit === 'whole' ? weight : weight - PARTIAL_QUALIFIER_PENALTY;
      found.set(place, { row, place, matched: name, fit, weight, score });
    }
    rowsRead += 1;
    if (found.size === PLACES_PER_LOOKUP || rowsRead === maxRows) break;
  }
  return [...found.values()];
}

/** The largest places that have exactly this name. */
export function findNamed(index: PlaceIndex, reading: Reading, minWeight = 0): Candidate[] {
  const { name } = reading;
  if (!hasKey(index, name)) return [];
  const bonus = Math.min(MAX_WHOLE_NAME_BONUS, WHOLE_NAME_BONUS_PER_LETTER * name.length);
  return collect(index, reading, rowsNamed(index, name), minWeight, Infinity).map((found) => ({
    ...found,
    score: found.score + bonus + (found.row === found.place ? 0 : WHOLE_OTHER_NAME_BONUS),
  }));
}

/** The largest places with a longer name that starts this way. */
export function findStarted(index: PlaceIndex, reading: Reading, minWeight = 0): Candidate[] {
  if (!hasPrefix(index, reading.name)) return [];
  return collect(index, reading, rowsContinuing(index, reading.name), minWeight, MAX_PREFIX_ROWS);
}
