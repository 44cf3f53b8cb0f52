import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Page } from '@/components/ui/page';
import { copy } from '@/localization/copy';
import type { StorageTrouble } from '@/store/persistence/read-user-data';

type Props = Readonly<{ trouble: StorageTrouble; onRetry: (acceptsLoss: boolean) => void }>;

export function StorageScreen({ trouble, onRetry }: Props): ReactElement {
  return (
    <Page>
      <Message icon="warning" {...copy.storage[trouble]}>
        <Button label={copy.actions.retry} onPress={() => onRetry(false)} />
        {trouble === 'damaged' && (
          <Button label={copy.storage.salvage} look="quiet" onPress={() => onRetry(true)} />
        )}
      </Message>
    </Page>
  );
}
