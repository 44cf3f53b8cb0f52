import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { usualHoursChanged } from '@/features/settings/application/settings-slice';
import { isValidOutHours, type OutHours } from '@/features/settings/domain/out-hours';
import { copy } from '@/localization/copy';
import { HoursFields } from '@/screens/out-hours/hours-fields';
import { useAppDispatch } from '@/store/hooks';

type Props = Readonly<{ hours: OutHours; onClose: () => void }>;

export function UsualHoursSheet({ hours, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(hours);

  function save(): void {
    dispatch(usualHoursChanged(draft));
    onClose();
  }

  return (
    <Sheet title={copy.outHours.usualTitle} onClose={onClose}>
      <Type tone="inkSoft">{copy.outHours.explanation}</Type>
      <HoursFields hours={draft} onChange={setDraft} />
      <Button label={copy.outHours.save} disabled={!isValidOutHours(draft)} onPress={save} />
    </Sheet>
  );
}
