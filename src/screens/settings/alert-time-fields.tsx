import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { NumberPicker } from '@/components/ui/number-picker';
import { settingsChanged } from '@/features/settings/application/settings-slice';
import { alertClockTime } from '@/features/settings/domain/settings';
import { copy } from '@/localization/copy';
import { formatHour, twoDigits } from '@/localization/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function AlertTimeFields(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { hour, minute } = alertClockTime(settings);
  const isAfterOutStart = hour + minute / 60 > settings.defaultOutStart;

  function change(newHour: number, newMinute: number): void {
    dispatch(settingsChanged({ alertTime: `${twoDigits(newHour)}:${twoDigits(newMinute)}` }));
  }

  return (
    <>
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
      {isAfterOutStart && (
        <Notice
          icon="info"
          tone="accent"
          title={copy.settings.afterOutStart(formatHour(settings.defaultOutStart))}
        />
      )}
    </>
  );
}
