import {
  MAX_QUERY_LENGTH,
  type PlaceMatch,
  type SearchOutcome,
} from '@/features/places/domain/search-outcome';
import { describeMatch } from '@/features/places/domain/search/describe-match';
import { foldWords } from '@/features/places/domain/search/fold';
import { keyAt, rowsNamed } from '@/features/places/domain/search/key-lookup';
import type { PlaceIndex } from '@/features/places/domain/search/place-index';
import { MAX_MATCHES, rankPlaces } from '@/features/places/domain/search/rank-places';

/** Counted after folding, so one Hangul syllable is enough. */
const MIN_LETTERS = 2;
const STOP_WORDS = foldWords('weather forecast 날씨');

function looksSame(a: PlaceMatch, b: PlaceMatch): boolean {
  return a.title.text === b.title.text && a.region === b.region && a.countryName === b.countryName;
}

/** False for a stop word and for a word with a digit, such as a postcode. */
function isNameWord(word: string): boolean {
  return !STOP_WORDS.includes(word) && !/\d/.test(word);
}

export function searchPlaces(index: PlaceIndex, query: string): SearchOutcome {
  if (query.length > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  const words = foldWords(query.normalize('NFC'));
  if (words.join('').length < MIN_LETTERS) return { kind: 'tooShort' };

  let candidates = rankPlaces(index, words);
  if (candidates.length === 0) {
    const nameWords = words.filter(isNameWord);
    const canRetry = nameWords.length < words.length && nameWords.join('').length >= MIN_LETTERS;
    if (canRetry) candidates = rankPlaces(index, nameWords);
  }
  const [best] = candidates;
  if (!best) return { kind: 'none' };

  const shown = new Map<number, PlaceMatch>();
  for (const candidate of candidates) {
    if (shown.size === MAX_MATCHES) break;
    if (shown.has(candidate.place)) continue;
    const match = describeMatch(index, candidate);
    const isRepeat = [...shown.values()].some((other) => looksSame(match, other));
    if (!isRepeat) shown.set(candidate.place, match);
  }

  const namesakes = rowsNamed(index, keyAt(index, best.row));
  const hasMoreNamesakes =
    shown.size === MAX_MATCHES &&
    candidates.some(
      ({ row, place }) => row >= namesakes.start && row < namesakes.end && !shown.has(place),
    );
  return { kind: 'found', matches: [...shown.values()], hasMoreNamesakes };
}
