import { hasHangul } from '@/features/places/domain/search/fold';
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
import { areaOf, placeAt, weightAt } from '@/features/places/domain/search/read-row';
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

const PARTIAL_QUALIFIER_PENALTY = 24;
// The longer a name, the less likely that it is typed on the way to another.
const WHOLE_NAME_BONUS_PER_LETTER = 4;
const MAX_WHOLE_NAME_BONUS = 20;
const MAX_WEIGHT_REGAINED = 13;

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

/**
 * Other names weigh little, so that they don't crowd prefixes; typed in full, they come closer to
 * the place's own name. Hangul names stay as they are, which keeps Korea before the world.
 */
function weightRegained(index: PlaceIndex, { place, matched, weight }: Candidate): number {
  if (hasHangul(matched)) return 0;
  return Math.max(0, Math.min(MAX_WEIGHT_REGAINED, weightAt(index, place) - weight));
}

/** The largest places that have exactly this name. */
export function findNamed(index: PlaceIndex, reading: Reading, minWeight = 0): Candidate[] {
  const { name } = reading;
  if (!hasKey(index, name)) return [];
  const bonus = Math.min(MAX_WHOLE_NAME_BONUS, WHOLE_NAME_BONUS_PER_LETTER * name.length);
  return collect(index, reading, rowsNamed(index, name), minWeight, Infinity).map((found) => {
    const regained = weightRegained(index, found);
    return { ...found, weight: found.weight + regained, score: found.score + regained + bonus };
  });
}

/** The largest places with a longer name that starts this way. */
export function findStarted(index: PlaceIndex, reading: Reading, minWeight = 0): Candidate[] {
  if (!hasPrefix(index, reading.name)) return [];
  return collect(index, reading, rowsContinuing(index, reading.name), minWeight, MAX_PREFIX_ROWS);
}
