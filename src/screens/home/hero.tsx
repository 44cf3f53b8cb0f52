import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout, useIsNarrow } from '@/components/ui/layout';
import { Type } from '@/components/ui/type';
import type { Comparison } from '@/features/advice/domain/wording';
import { Character } from '@/features/advice/presentation/character';
import { GarmentIcon } from '@/features/advice/presentation/garment-icon';
import { ConditionIcon } from '@/features/forecast/presentation/condition-icon';
import { copy } from '@/localization/copy';
import type { HomeContent } from '@/screens/home/content/home-content';
import { useAppSelector } from '@/store/hooks';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

const TREND_TONES = { warmer: 'warmth', colder: 'rain', same: 'inkSoft' } as const;

export function Hero({ content }: Readonly<{ content: HomeContent }>): ReactElement {
  const { advice, caption, condition, range } = content;
  const [feelsLike, cause] = content.feelsLike;
  const characterOn = useAppSelector((state) => state.settings.characterOn);
  const height = useIsNarrow() ? 164 : 208;
  return (
    <View style={styles.hero}>
      <View accessible style={styles.weather}>
        {caption ? (
          <Type as="kicker" tone="accent">
            {caption}
          </Type>
        ) : null}
        <Type testID="temperature" as="hero" allowFontScaling={false}>
          {content.temperature}
        </Type>
        {condition && (
          <View style={layout.tightRow}>
            <ConditionIcon condition={condition} isNight={content.isNight} size={32} />
            <Type as="strong" style={layout.shrink}>
              {copy.conditions[condition]}
            </Type>
          </View>
        )}
        {range ? <Type tone="inkSoft">{range}</Type> : null}
        {advice.comparison && <Change {...advice.comparison} />}
      </View>
      <View style={[styles.figure, { width: height * 0.75 }]}>
        {characterOn ? (
          <Character
            testID="character"
            level={advice.level}
            hasUmbrella={!!advice.rain}
            height={height}
          />
        ) : (
          <View>
            <GarmentIcon testID="outfit-icon" level={advice.level} size={height * 0.68} />
            {advice.rain ? <UmbrellaBadge /> : null}
          </View>
        )}
        <Type testID="feels-like" as="smallStrong" isCentred>
          {feelsLike}
          {cause ? <Type as="small" tone="inkSoft">{`\n${cause}`}</Type> : null}
        </Type>
      </View>
    </View>
  );
}

function UmbrellaBadge(): ReactElement {
  return (
    <View style={[styles.umbrellaBadge, { backgroundColor: usePalette().rainWash }]}>
      <Icon name="umbrella" size={26} tone="rain" />
    </View>
  );
}

function Change({ trend, text }: Comparison): ReactElement {
  const tone = TREND_TONES[trend];
  return (
    <View style={layout.tightRow}>
      {trend !== 'same' && <Icon name={trend} size={16} tone={tone} />}
      <Type as="smallStrong" tone={tone} style={layout.shrink}>
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  weather: { flex: 1, gap: space.xs },
  figure: { alignItems: 'center', gap: 2 },
  umbrellaBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: space.s,
    borderRadius: corner.round,
  },
});
