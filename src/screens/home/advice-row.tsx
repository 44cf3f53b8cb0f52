import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-drawings';
import { layout } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import type { AdviceLine } from '@/features/advice/domain/wording';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Kind = AdviceLine['kind'] | 'dry' | 'unknown' | 'over';
type Props = Omit<AdviceLine, 'kind'> & Readonly<{ kind: Kind }>;

const BADGES: Record<Kind, [IconName, 'accent' | 'rain' | 'warmth' | 'warning']> = {
  now: ['clock', 'accent'],
  lighter: ['warmer', 'warmth'],
  cold: ['snowflake', 'rain'],
  heat: ['sun', 'warmth'],
  umbrella: ['umbrella', 'rain'],
  layer: ['layers', 'warmth'],
  mask: ['mask', 'warning'],
  dry: ['check', 'accent'],
  unknown: ['info', 'warning'],
  over: ['clock', 'accent'],
};

export function AdviceRow({ kind, title, reason, detail }: Props): ReactElement {
  const [icon, tone] = BADGES[kind];
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View accessible style={layout.row}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <View style={layout.fill}>
        {kind === 'umbrella' ? (
          <View style={styles.inlineHeading}>
            <Type as="strong">{title}</Type>
            <Type as="strong" aria-hidden>
              ·
            </Type>
            <Type as="strong" tone="rain">
              {reason}
            </Type>
          </View>
        ) : (
          <>
            <Type as="strong">{title}</Type>
            <Type as="small" tone="inkSoft">
              {reason}
            </Type>
          </>
        )}
        {detail ? (
          <Type as="small" tone="inkSoft">
            {detail}
          </Type>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineHeading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  badge: { padding: 9, borderRadius: space.m },
});
