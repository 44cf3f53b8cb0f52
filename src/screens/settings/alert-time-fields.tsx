import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { NumberPicker } from '@/components/ui/number-picker';
import { settingsChanged } from '@/features/settings/application/settings-slice';
import { alertClockTime } from '@/features/settings/domain/settings';
import { copy } from '@/localization/copy';
import { formatHour, twoDigits } from '@/localization/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function AlertTimeFields(): ReactElement {
  const dispatch = useAppDispatch();
  const { hour, minute } = alertClockTime(useAppSelector((state) => state.settings));

  function change(newHour: number, newMinute: number): void {
    dispatch(settingsChanged({ alertTime: `${twoDigits(newHour)}:${twoDigits(newMinute)}` }));
  }

  return (
    <View style={layout.row}>
      <NumberPicker
        label={copy.settings.hour}
        from={0}
        to={23}
        value={hour}
        format={formatHour}
        onChange={(picked) => change(picked, minute)}
      />
      <NumberPicker
        label={copy.settings.minute}
        from={0}
        to={55}
        step={5}
        value={minute}
        format={twoDigits}
        onChange={(picked) => change(hour, picked)}
      />
    </View>
  );
}
