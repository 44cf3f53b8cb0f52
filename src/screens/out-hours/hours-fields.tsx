import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { NumberPicker } from '@/components/ui/number-picker';
import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { copy } from '@/localization/copy';
import { formatHour } from '@/localization/format';

type Props = Readonly<{ hours: OutHours; onChange: (hours: OutHours) => void }>;

export function HoursFields({ hours, onChange }: Props): ReactElement {
  const isValid = isValidOutHours(hours);
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <NumberPicker
          label={copy.outHours.start}
          from={0}
          to={23}
          value={hours.start}
          format={formatHour}
          onChange={(start) => onChange({ ...hours, start })}
        />
        <NumberPicker
          label={copy.outHours.end}
          from={1}
          to={24}
          value={hours.end}
          format={formatHour}
          onChange={(end) => onChange({ ...hours, end })}
          isInvalid={!isValid}
        />
      </View>
      {!isValid && (
        <Notice
          icon="warning"
          title={copy.outHours.endTooEarly}
          detail={copy.outHours.overnightHint}
        />
      )}
    </View>
  );
}
