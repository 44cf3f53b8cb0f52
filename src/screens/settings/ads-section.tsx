import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { watchAd } from '@/features/ads/application/watch-ad';
import { adFreeTimeLeft, type RewardedAds } from '@/features/ads/domain/ad-free';
import { copy } from '@/localization/copy';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type Props = Readonly<{ rewarded: RewardedAds; onMessageChange: (message?: string) => void }>;

export function AdsSection({ rewarded, onMessageChange }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const timeLeft = useAppSelector(({ settings, device }) =>
    adFreeTimeLeft(settings, device.time.now),
  );
  const [isWatching, setIsWatching] = useState(false);

  async function playAd(): Promise<void> {
    onMessageChange(undefined);
    setIsWatching(true);
    const outcome = await dispatch(watchAd(rewarded));
    setIsWatching(false);
    if (outcome !== 'completed') onMessageChange(copy.ads[outcome]);
  }

  return (
    <Section title={copy.ads.title}>
      <Card>
        {timeLeft ? <Type as="strong">{copy.ads.timeLeft(timeLeft)}</Type> : null}
        <Type as="small" tone="inkSoft">
          {copy.ads.hint}
        </Type>
        <Button label={copy.ads.watch} look="soft" disabled={isWatching} onPress={playAd} />
      </Card>
    </Section>
  );
}
