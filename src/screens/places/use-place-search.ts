import { useEffect, useState } from 'react';

import type { SearchPlaces } from '@/features/places/domain/search-outcome';
import { useServices } from '@/store/hooks';

export type SearchState =
  | Readonly<{ kind: 'loading' }>
  | Readonly<{ kind: 'failed'; retry: () => void }>
  | Readonly<{ kind: 'ready'; search: SearchPlaces }>;

/** Loads the place list, which is large, only once a search that can be used is on screen. */
export function usePlaceSearch(isNeeded: boolean): SearchState {
  const { loadPlaceSearch } = useServices();
  const [state, setState] = useState<SearchState>({ kind: 'loading' });
  const shouldLoad = isNeeded && state.kind === 'loading';

  useEffect(() => {
    if (!shouldLoad) return;
    loadPlaceSearch().then(
      (search) => setState({ kind: 'ready', search }),
      () => setState({ kind: 'failed', retry: () => setState({ kind: 'loading' }) }),
    );
  }, [shouldLoad, loadPlaceSearch]);

  return state;
}
