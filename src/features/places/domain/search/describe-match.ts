import type { PlaceMatch } from '@/features/places/domain/search-outcome';
import type { Candidate } from '@/features/places/domain/search/candidates';
import { keyAt } from '@/features/places/domain/search/key-lookup';
import { markAllBut, markText } from '@/features/places/domain/search/mark-text';
import type { PlaceIndex } from '@/features/places/domain/search/place-index';
import { areaOf, positionOf, spellingAt } from '@/features/places/domain/search/read-row';

const BEFORE_A_WORD = /(^|[ -])$/;

function markNames(
  index: PlaceIndex,
  { row, matched }: Candidate,
  ownName: string,
): Pick<PlaceMatch, 'title' | 'otherName'> {
  const { name, hangulTitle } = spellingAt(index, row);
  const text = hangulTitle || ownName;
  const title = markText(text, matched);
  // Another name is shown only when the title alone would not explain the row.
  if (title.mark && BEFORE_A_WORD.test(text.slice(0, title.mark[0]))) return { title };
  if (name) return { title: { text }, otherName: markText(name, matched) };
  return { title: markAllBut(text, keyAt(index, row).length - matched.length) };
}

export function describeMatch(index: PlaceIndex, candidate: Candidate): PlaceMatch {
  const { name } = spellingAt(index, candidate.place);
  const { region, country, countryName, timeZone } = areaOf(index, candidate.place);
  return {
    name,
    ...markNames(index, candidate, name),
    ...(region ? { region } : {}),
    country,
    countryName,
    ...positionOf(index, candidate.place),
    timeZone,
  };
}
