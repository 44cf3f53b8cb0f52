import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Page } from '@/components/ui/page';
import { copy } from '@/localization/copy';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Page>
      <Message icon="warning" {...copy.crash}>
        <Button label={copy.actions.retry} onPress={retry} />
      </Message>
    </Page>
  );
}
