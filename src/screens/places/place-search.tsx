import type { PropsWithChildren, ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { MAX_PLACES } from '@/features/places/domain/place';
import type { PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { SearchField } from '@/screens/places/search-field';
import { SearchResults } from '@/screens/places/search-results';
import { usePlaceSearch } from '@/screens/places/use-place-search';
import { useAppSelector, useServices } from '@/store/hooks';

type Props = PropsWithChildren<
  Readonly<{
    query: string;
    onQueryChange: (query: string) => void;
    onPick: (match: PlaceMatch) => void;
  }>
>;

/** The search field and its results. The children show while nothing is typed. */
export function PlaceSearch({ query, onQueryChange, onPick, children }: Props): ReactElement {
  const { loadPlaceSearch } = useServices();
  const isFull = useAppSelector((state) => state.places.saved.length >= MAX_PLACES);
  const state = usePlaceSearch(!isFull);

  // Enter can come before the list has loaded. If it fails to load, the results say so.
  async function pickFirst(text: string): Promise<void> {
    const search = await loadPlaceSearch().catch(() => undefined);
    const outcome = search?.(text);
    if (outcome?.kind === 'found' && outcome.matches[0]) onPick(outcome.matches[0]);
  }

  return (
    <>
      <SearchField
        hasText={query !== ''}
        isDisabled={isFull}
        onChange={onQueryChange}
        onSubmit={pickFirst}
      />
      {isFull && (
        <Notice
          icon="info"
          tone="accent"
          title={copy.places.limit(MAX_PLACES)}
          detail={copy.places.limitHint}
        />
      )}
      {isFull || query.trim() === '' ? (
        children
      ) : (
        <SearchResults state={state} query={query} onPick={onPick} />
      )}
    </>
  );
}
