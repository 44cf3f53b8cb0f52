import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Page } from '@/components/ui/page';
import { copy } from '@/localization/copy';
import { goHome } from '@/screens/go-home';

export function NotFoundScreen(): ReactElement {
  const { title, body, action } = copy.notFound;
  return (
    <Page>
      <Message icon="search" title={title} body={body}>
        <Button label={action} onPress={goHome} />
      </Message>
    </Page>
  );
}
