import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Rule } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Tap } from '@/components/ui/tap';
import { Type } from '@/components/ui/type';
import { setTodaysHours } from '@/features/advice/application/overrides-slice';
import { listPresets } from '@/features/advice/domain/presets';
import type { Place } from '@/features/places/domain/place';
import { usualHoursChanged } from '@/features/settings/application/settings-slice';
import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { usualOutHours } from '@/features/settings/domain/settings';
import { wallMinutesAt } from '@/lib/time';
import { copy } from '@/localization/copy';
import { formatHourSpan } from '@/localization/format';
import { HoursFields } from '@/screens/out-hours/hours-fields';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { corner, space } from '@/theme/metrics';
import { usePalette } from '@/theme/scheme-context';

type Props = Readonly<{ place: Place; hours: OutHours; onClose: () => void }>;

export function TodaysHoursSheet({ place, hours, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const usual = usualOutHours(useAppSelector((state) => state.settings));
  const currentHour = useAppSelector(({ device }) =>
    Math.floor(wallMinutesAt(device.time.now, place.timeZone) / 60),
  );
  const [draft, setDraft] = useState(hours);
  const [isOnlyToday, setIsOnlyToday] = useState(true);

  function save(chosen: OutHours, isEveryDay: boolean): void {
    if (isEveryDay) dispatch(usualHoursChanged(chosen));
    dispatch(setTodaysHours(place, chosen));
    onClose();
  }

  return (
    <Sheet title={copy.outHours.title} onClose={onClose}>
      <View style={layout.stack}>
        <Type as="smallStrong" tone="inkSoft">
          {copy.outHours.inOneTap}
        </Type>
        <View style={styles.presets}>
          {listPresets(hours, usual, currentHour).map((preset) => (
            <Tap
              key={preset.kind}
              onPress={() => save(preset.hours, false)}
              style={[styles.preset, { backgroundColor: palette.accentWash }]}
            >
              <Type as="strong" tone="accent">
                {copy.outHours.presets[preset.kind]}
              </Type>
              <Type as="small" tone="accent">
                {formatHourSpan(preset.hours)}
              </Type>
            </Tap>
          ))}
        </View>
      </View>
      <Rule />
      <HoursFields hours={draft} onChange={setDraft} />
      <SwitchRow
        title={copy.outHours.onlyToday}
        caption={isOnlyToday ? copy.outHours.onlyTodayOn : copy.outHours.onlyTodayOff}
        isOn={isOnlyToday}
        onChange={setIsOnlyToday}
      />
      <Button
        label={copy.outHours.save}
        disabled={!isValidOutHours(draft)}
        onPress={() => save(draft, !isOnlyToday)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  preset: { flexGrow: 1, flexBasis: '40%', padding: space.m, borderRadius: corner.field },
});
