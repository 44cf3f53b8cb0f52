import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Segments } from '@/components/ui/segments';
import { Type } from '@/components/ui/type';
import { settingsChanged } from '@/features/settings/application/settings-slice';
import type { Settings } from '@/features/settings/domain/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

type Name = 'sensitivity' | 'theme' | 'unit';

type Props<Setting extends Name> = Readonly<{
  setting: Setting;
  label: string;
  options: Readonly<Record<Settings[Setting], string>>;
}>;

/** A setting with a few values, which takes effect at once. */
export function Choice<Setting extends Name>({
  setting,
  label,
  options,
}: Props<Setting>): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[setting]);
  return (
    <View style={layout.stack}>
      <Type as="strong">{label}</Type>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => dispatch(settingsChanged({ [setting]: chosen }))}
      />
    </View>
  );
}
