import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Captioned } from '@/components/ui/captioned';
import { Card, Rule } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Type } from '@/components/ui/type';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MAX_QUERY_LENGTH, type PlaceMatch } from '@/features/places/domain/search-outcome';
import { copy } from '@/localization/copy';
import { MatchRow } from '@/screens/places/match-row';
import type { SearchState } from '@/screens/places/use-place-search';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ state: SearchState; query: string; onPick: (match: PlaceMatch) => void }>;

export function SearchResults({ state, query, onPick }: Props): ReactElement {
  const { accent } = usePalette();
  if (state.kind === 'loading') {
    return <ActivityIndicator aria-label={copy.search.loading} color={accent} />;
  }
  if (state.kind === 'failed') {
    return <Notice icon="warning" title={copy.search.failed} onRetry={state.retry} />;
  }

  const outcome = state.search(query);
  switch (outcome.kind) {
    case 'tooShort':
      return <Hint text={copy.search.tooShort} />;
    case 'tooLong':
      return <Notice icon="warning" title={copy.search.tooLong(MAX_QUERY_LENGTH)} />;
    case 'none':
      return <NothingFound />;
    case 'found':
      return (
        <>
          <Card isFlush>
            {outcome.matches.map((match, index) => (
              <Fragment key={index}>
                {index > 0 && <Rule />}
                <MatchRow match={match} onPick={onPick} />
              </Fragment>
            ))}
          </Card>
          {outcome.hasMoreNamesakes && <Hint text={copy.search.namesakes} />}
        </>
      );
  }
}

function NothingFound(): ReactElement {
  useAnnouncement(copy.search.none);
  return (
    <Card role="status" style={layout.row}>
      <Icon name="pin" size={24} tone="inkSoft" />
      <Captioned title={copy.search.none} caption={copy.search.noneHint} />
    </Card>
  );
}

function Hint({ text }: Readonly<{ text: string }>): ReactElement {
  return (
    <Type as="small" tone="inkSoft">
      {text}
    </Type>
  );
}
