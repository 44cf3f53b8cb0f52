import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import { AdviceRow } from '@/screens/home/advice-row';
import type { HomeContent } from '@/screens/home/content/home-content';

type Props = Readonly<{ content: HomeContent; onSeeTomorrow: () => void }>;

export function BringCard({ content, onSeeTomorrow }: Props): ReactElement {
  const { advice, outlook, isWetNow } = content;
  if (outlook === 'over') {
    return (
      <Card>
        <AdviceRow
          kind="over"
          {...copy.home.hoursOver}
          detail={isWetNow ? copy.home.wetAfterHours : undefined}
        />
        <Button label={copy.home.seeTomorrow} onPress={onSeeTomorrow} />
      </Card>
    );
  }
  return (
    <Card testID="bring">
      <Type as="kicker" tone="accent" heading={2}>
        {copy.home.bring}
      </Type>
      {advice.bring.map((line) => (
        <AdviceRow key={line.kind} {...line} />
      ))}
      {outlook === 'unknown' && <AdviceRow kind="unknown" {...copy.home.rainUnknown} />}
      {outlook === 'dry' && advice.bring.length === 0 && (
        <AdviceRow kind="dry" {...copy.home.noRain} />
      )}
    </Card>
  );
}
