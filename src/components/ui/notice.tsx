import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-drawings';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { copy } from '@/localization/copy';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{
  icon: IconName;
  title: string;
  detail?: string;
  tone?: 'warning' | 'accent';
  onRetry?: () => void;
}>;

export function Notice({ icon, title, detail, tone = 'warning', onRetry }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[layout.row, styles.notice, { backgroundColor: usePalette()[`${tone}Wash`] }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Type as="smallStrong" tone={tone}>
          {title}
        </Type>
        {detail ? (
          <Type as="small" tone={tone}>
            {detail}
          </Type>
        ) : null}
      </View>
      {onRetry && (
        <Tap onPress={() => onRetry()}>
          <Type as="smallStrong" tone={tone} isCentred style={styles.retry}>
            {copy.actions.retry}
          </Type>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 44, paddingHorizontal: space.m, borderRadius: corner.field },
  words: { flex: 1, paddingVertical: space.s },
  retry: { textDecorationLine: 'underline' },
});
