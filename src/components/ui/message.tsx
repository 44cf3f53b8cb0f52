import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-drawings';
import { Type } from '@/components/ui/type';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = PropsWithChildren<Readonly<{ icon: IconName; title: string; body: string }>>;

/** Fills a page that has nothing else to show. The children are what to do next. */
export function Message({ icon, title, body, children }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: usePalette().accentWash }]}>
        <Icon name={icon} size={40} tone="accent" />
      </View>
      <Type as="heading" heading={1} isCentred>
        {title}
      </Type>
      <Type tone="inkSoft" isCentred style={styles.body}>
        {body}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: space.s, paddingVertical: space.xxl },
  badge: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: corner.round,
    marginBottom: space.m,
  },
  body: { marginBottom: space.l },
});
