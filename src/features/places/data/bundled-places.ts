import index from '@/features/places/data/generated/place-index.json';
import type { SearchOutcome } from '@/features/places/domain/search-outcome';
import { searchPlaces } from '@/features/places/domain/search/search-places';

/** The app reaches this through `loadPlaceSearch` only: importing it loads the whole index. */
export function searchBundledPlaces(query: string): SearchOutcome {
  return searchPlaces(index, query);
}
