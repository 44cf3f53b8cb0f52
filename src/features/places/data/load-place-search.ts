import type { SearchPlaces } from '@/features/places/domain/search-outcome';

/**
 * Loads the index, which is megabytes, and the engine with it. The module system keeps a loaded
 * module and forgets a failed request, so calling again is both cheap and the way to retry.
 */
export async function loadPlaceSearch(): Promise<SearchPlaces> {
  const { searchBundledPlaces } = await import('@/features/places/data/bundled-places');
  return searchBundledPlaces;
}
