import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { copy } from '@/localization/copy';
import { corner, space, typeScale } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/scheme-context';

type Props = Readonly<{
  hasText: boolean;
  isDisabled: boolean;
  onChange: (query: string) => void;
  onSubmit: (query: string) => void;
}>;

/** The field keeps its own text: setting `value` on each keystroke breaks Hangul composition. */
export function SearchField({ hasText, isDisabled, onChange, onSubmit }: Props): ReactElement {
  const palette = usePalette();
  const scheme = useScheme();
  const input = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    onChange('');
  }

  const colours = isDisabled
    ? { backgroundColor: palette.well, borderColor: palette.well }
    : { backgroundColor: palette.card, borderColor: hasFocus ? palette.accent : palette.line };
  return (
    <View style={[layout.row, styles.field, colours]}>
      <Icon name="search" tone="inkSoft" />
      <TextInput
        ref={input}
        testID="place-search"
        aria-label={copy.search.label}
        aria-disabled={isDisabled}
        placeholder={copy.search.label}
        placeholderTextColor={palette.inkSoft}
        autoFocus={!isDisabled}
        readOnly={isDisabled}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        blurOnSubmit={false}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
        style={[styles.input, { color: palette.ink }]}
      />
      {hasText && (
        <RoundButton icon="close" tone="inkSoft" label={copy.search.clear} onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s, paddingLeft: space.m, borderWidth: 2, borderRadius: corner.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: typeScale.plain.fontFamily,
    fontSize: 17,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
