import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/ui/type';
import type { RewardedAds } from '@/features/ads/domain/ad-free';
import { usePalette } from '@/theme/scheme-context';

import { controls } from '../controls';

const AD_LENGTH_MS = 600;

/** Ends in whichever of the three ways the panel has chosen. */
export const rewardedAds: RewardedAds = {
  load: async () => {},
  show: () =>
    new Promise((resolve) => setTimeout(() => resolve(controls.get().adOutcome), AD_LENGTH_MS)),
};

export function AdBanner(): ReactElement {
  const { well, line } = usePalette();
  return (
    <View testID="ad-banner" style={[styles.banner, { backgroundColor: well, borderColor: line }]}>
      <Type as="kicker" tone="inkSoft">
        Sample ad
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 50, alignItems: 'center', justifyContent: 'center', borderTopWidth: 1 },
});
