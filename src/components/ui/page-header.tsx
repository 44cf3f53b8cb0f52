import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, useGutter } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import { space } from '@/theme/metrics';

// A second tap can land while the screen is already on its way out.
function goBack(): void {
  if (router.canGoBack()) router.back();
}

export function PageHeader({ title }: Readonly<{ title: string }>): ReactElement {
  return (
    <View style={[layout.row, styles.header, { paddingHorizontal: useGutter() - space.l }]}>
      <RoundButton icon="back" label={copy.actions.back} onPress={goBack} />
      <Type as="heading" heading={1} style={layout.fill}>
        {title}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 0, paddingVertical: space.s } });
