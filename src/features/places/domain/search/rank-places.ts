import { findNamed, findStarted, type Candidate } from '@/features/places/domain/search/candidates';
import { weightOfPopulation, type PlaceIndex } from '@/features/places/domain/search/place-index';
import {
  fusedReadings,
  qualifiedReadings,
  type Reading,
} from '@/features/places/domain/search/readings';
import { correctionsOf } from '@/features/places/domain/search/typos';

const TOWN = weightOfPopulation(20_000);
const CITY = weightOfPopulation(300_000);

// Shorter text, such as "is it", reads as the start of a name in some country by chance.
const MIN_LENGTH_OF_QUALIFIED_PREFIX = 5;
const MIN_LENGTH_OF_MISTYPED_PREFIX = 6;
// Beside a real match, a correction is worth a row only if its place is a good deal larger.
const CORRECTION_MARGIN = 5;

function bestFirst(candidates: Candidate[]): Candidate[] {
  return candidates.sort((a, b) => b.score - a.score || a.row - b.row);
}

function findAsTyped(index: PlaceIndex, whole: Reading, splits: readonly Reading[]): Candidate[] {
  const plain = [...findNamed(index, whole), ...findStarted(index, whole)];
  const named = splits.flatMap((reading) => findNamed(index, reading));
  if (plain.length > 0 || whole.name.length < MIN_LENGTH_OF_QUALIFIED_PREFIX) {
    return [...plain, ...named];
  }
  return [...named, ...splits.flatMap((reading) => findStarted(index, reading))];
}

// Almost any few letters are one typo from some village.
function minWeightToCorrect({ name }: Reading): number {
  if (name.length < 3) return Infinity;
  if (name.length < 4) return CITY;
  return name.length < 6 ? TOWN : 0;
}

function findCorrected(index: PlaceIndex, reading: Reading, weightToBeat: number): Candidate[] {
  const minWeight = Math.max(weightToBeat, minWeightToCorrect(reading));
  if (minWeight === Infinity) return [];
  const mayBePrefix = reading.name.length >= MIN_LENGTH_OF_MISTYPED_PREFIX;
  return correctionsOf(index, reading.name).flatMap((name) => [
    ...findNamed(index, { ...reading, name }, minWeight),
    ...(mayBePrefix ? findStarted(index, { ...reading, name }, Math.max(minWeight, TOWN)) : []),
  ]);
}

function guess(index: PlaceIndex, whole: Reading, splits: readonly Reading[]): Candidate[] {
  const fused = fusedReadings(whole.name)
    .flatMap((reading) => findNamed(index, reading))
    .filter(({ fit }) => fit === 'whole');
  const guesses = [...fused, ...findCorrected(index, whole, 0)];
  return guesses.length > 0 ? guesses : splits.flatMap((split) => findCorrected(index, split, 0));
}

/** Real matches, best first, and then guesses. A place can appear more than once. */
export function rankPlaces(index: PlaceIndex, words: readonly string[]): Candidate[] {
  const whole = { name: words.join(''), qualifier: [] };
  const splits = qualifiedReadings(words);
  const real = bestFirst(findAsTyped(index, whole, splits));
  if (real.length === 0) return bestFirst(guess(index, whole, splits));

  const largest = Math.max(...real.map(({ weight }) => weight));
  if (largest >= CITY) return real;
  return [...real, ...bestFirst(findCorrected(index, whole, largest + CORRECTION_MARGIN))];
}
