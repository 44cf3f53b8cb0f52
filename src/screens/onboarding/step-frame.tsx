import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout, useGutter } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import { focusForScreenReader } from '@/screens/onboarding/focus-for-screen-reader';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

const STEPS = [1, 2, 3];

type Actions = Readonly<{
  onBack: () => void;
  onContinue: () => void;
  canContinue?: boolean;
  onSkip?: () => void;
}>;

type Props = PropsWithChildren<
  Readonly<{
    number?: number;
    title: string;
    explanation: string;
    actions?: Actions;
    /** Reduces the intro to a small title. */
    isCompact?: boolean;
  }>
>;

export function StepFrame(props: Props): ReactElement {
  const { number, title, explanation, actions, isCompact, children } = props;
  return (
    <Page footer={actions && <StepActions {...actions} />}>
      <View style={isCompact ? styles.compactIntro : styles.intro}>
        {!isCompact && number !== undefined && <Counter number={number} />}
        {/* On the step with no actions, the search field takes the focus. */}
        <Type
          ref={actions && focusForScreenReader}
          as={isCompact ? 'strong' : 'heading'}
          heading={1}
          style={styles.title}
        >
          {title}
        </Type>
        {!isCompact && <Type tone="inkSoft">{explanation}</Type>}
      </View>
      {children}
    </Page>
  );
}

function Counter({ number }: Readonly<{ number: number }>): ReactElement {
  const { accent, line } = usePalette();
  return (
    <View style={layout.tightRow}>
      <Type as="kicker" tone="accent" style={layout.fill}>
        {copy.setup.counter(number, STEPS.length)}
      </Type>
      {STEPS.map((step) => (
        <View
          key={step}
          style={[styles.dash, { backgroundColor: step <= number ? accent : line }]}
        />
      ))}
    </View>
  );
}

function StepActions({ onBack, onContinue, canContinue = true, onSkip }: Actions): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <View style={[styles.actions, { paddingHorizontal: useGutter() }]}>
      {onSkip && (
        <Button testID="setup-skip" label={copy.setup.skip} look="quiet" onPress={onSkip} />
      )}
      <View style={layout.row}>
        <Button label={copy.actions.back} look="quiet" onPress={onBack} />
        <Button
          testID="setup-continue"
          label={copy.setup.continue}
          disabled={!canContinue}
          onPress={onContinue}
          style={layout.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingTop: space.l, paddingBottom: space.xs },
  compactIntro: { paddingTop: space.s },
  title: { outlineStyle: 'solid', outlineWidth: 0 },
  dash: { width: space.xl, height: space.xs, borderRadius: corner.round },
  actions: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.l },
});
