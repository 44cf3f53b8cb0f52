import { findNamed, findStarted, type Candidate } from '@/features/places/domain/search/candidates';
import { hasPrefix, keyAt } from '@/features/places/domain/search/key-lookup';
import { weightOfPopulation, type PlaceIndex } from '@/features/places/domain/search/place-index';
import { startsATerm } from '@/features/places/domain/search/qualifier';
import { areaOf } from '@/features/places/domain/search/read-row';
import {
  fusedReadings,
  qualifiedReadings,
  type Reading,
} from '@/features/places/domain/search/readings';
import { correctionsOf } from '@/features/places/domain/search/typos';

export const MAX_MATCHES = 5;

const TOWN = weightOfPopulation(20_000);
const CITY = weightOfPopulation(1_000_000);
const INITIALS = /^[ㄱ-ㅎ]+$/;
// Koreans often call a neighbourhood by its station: 합정역.
const STATION = /ㅇㅕㄱ$/;

// Shorter text, such as "is it", reads as the start of a name in some country by chance.
const MIN_LENGTH_OF_QUALIFIED_PREFIX = 5;
const MIN_LENGTH_OF_MISTYPED_PREFIX = 6;
const MIN_LENGTH_OF_MISTYPED_QUALIFIER = 4;
// Guessing is the slow part, and a pasted sentence is no place's name.
const MAX_LENGTH_TO_GUESS = 50;
// Beside a real match, a correction is worth a row only if its place is a good deal larger.
const CORRECTION_MARGIN = 5;

function bestFirst(candidates: Candidate[]): Candidate[] {
  return candidates.sort((a, b) => b.score - a.score || a.row - b.row);
}

function fitsWhole({ fit }: Candidate): boolean {
  return fit === 'whole';
}

function findAsTyped(index: PlaceIndex, whole: Reading, splits: readonly Reading[]): Candidate[] {
  const plain = [...findNamed(index, whole), ...findStarted(index, whole)];
  const named = splits.flatMap((reading) => findNamed(index, reading));
  if (plain.length > 0 || whole.name.length < MIN_LENGTH_OF_QUALIFIED_PREFIX) {
    return [...plain, ...named];
  }
  return [...named, ...splits.flatMap((reading) => findStarted(index, reading))];
}

// Almost any few letters, and any initials, are one typo from some village.
function minWeightToCorrect({ name }: Reading): number {
  if (name.length < 3 || INITIALS.test(name)) return Infinity;
  if (name.length < 4) return CITY;
  return name.length < 6 ? TOWN : 0;
}

function findCorrected(index: PlaceIndex, reading: Reading, weightToBeat: number): Candidate[] {
  const minWeight = Math.max(weightToBeat, minWeightToCorrect(reading));
  if (minWeight === Infinity) return [];
  const mayBePrefix = reading.name.length >= MIN_LENGTH_OF_MISTYPED_PREFIX;
  return correctionsOf(reading.name, (text) => hasPrefix(index, text)).flatMap((name) => [
    ...findNamed(index, { ...reading, name }, minWeight),
    ...(mayBePrefix ? findStarted(index, { ...reading, name }, Math.max(minWeight, TOWN)) : []),
  ]);
}

function findWithCorrectedQualifier(index: PlaceIndex, { name, qualifier }: Reading): Candidate[] {
  const typed = qualifier.join('');
  if (typed.length < MIN_LENGTH_OF_MISTYPED_QUALIFIER) return [];
  const terms = findNamed(index, { name, qualifier: [] })
    .map(({ place }) => areaOf(index, place).terms)
    .join('');
  return correctionsOf(typed, (text) => startsATerm(text, terms))
    .flatMap((term) => findNamed(index, { name, qualifier: [term] }))
    .filter(fitsWhole);
}

function guess(index: PlaceIndex, whole: Reading, splits: readonly Reading[]): Candidate[] {
  if (whole.name.length > MAX_LENGTH_TO_GUESS) return [];
  const fused = fusedReadings(whole.name)
    .flatMap((reading) => findNamed(index, reading))
    .filter(fitsWhole);
  const aroundStation = findNamed(index, { ...whole, name: whole.name.replace(STATION, '') });
  const guesses = [...fused, ...aroundStation, ...findCorrected(index, whole, 0)];
  if (guesses.length > 0) return guesses;
  return splits.flatMap((split) => [
    ...findCorrected(index, split, 0),
    ...findWithCorrectedQualifier(index, split),
  ]);
}

/** "lees" starts enough small towns to hide Leeds. A name typed in full still keeps its row. */
function leaveLastRowFree(index: PlaceIndex, real: readonly Candidate[]): Candidate[] {
  const kept = [...new Set(real.map(({ place }) => place))].slice(0, MAX_MATCHES - 1);
  return real.filter(
    ({ place, row, matched }) => kept.includes(place) || keyAt(index, row) === matched,
  );
}

/** Real matches, best first, and then guesses. A place can appear more than once. */
export function rankPlaces(index: PlaceIndex, words: readonly string[]): Candidate[] {
  const whole = { name: words.join(''), qualifier: [] };
  const splits = qualifiedReadings(words);
  const real = bestFirst(findAsTyped(index, whole, splits));
  if (real.length === 0) return bestFirst(guess(index, whole, splits));

  const largest = Math.max(...real.map(({ weight }) => weight));
  if (largest >= CITY) return real;
  const corrected = bestFirst(
    findCorrected(index, whole, Math.min(CITY, largest + CORRECTION_MARGIN)),
  );
  const mayMeanCity = corrected.some(({ weight }) => weight >= CITY);
  return [...(mayMeanCity ? leaveLastRowFree(index, real) : real), ...corrected];
}
