import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Card, Rule } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { SENSITIVITY_OFFSET_C } from '@/features/advice/domain/outfit-level';
import { getPlaceLabel } from '@/features/places/domain/place';
import { usualOutHours } from '@/features/settings/domain/settings';
import { wholeDegreesApart } from '@/lib/temperature';
import { copy } from '@/localization/copy';
import { dotted, formatHourSpan } from '@/localization/format';
import { UsualHoursSheet } from '@/screens/out-hours/usual-hours-sheet';
import { Choice } from '@/screens/settings/choice';
import { useAppSelector } from '@/store/hooks';

export function AdviceSection(): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const places = useAppSelector((state) => state.places.saved);
  const [isEditingHours, setIsEditingHours] = useState(false);
  const { sensitivity, unit } = settings;
  const hours = usualOutHours(settings);
  const words = copy.settings;
  return (
    <Section title={words.advice}>
      <Card>
        <Choice setting="sensitivity" label={words.sensitivity} options={words.sensitivities} />
        <Type as="small" tone="inkSoft">
          {words.sensitivityHints[sensitivity](
            wholeDegreesApart(SENSITIVITY_OFFSET_C[sensitivity], unit),
          )}
        </Type>
        <Rule />
        <LinkRow
          title={copy.outHours.usualTitle}
          caption={formatHourSpan(hours)}
          onPress={() => setIsEditingHours(true)}
        />
        <Rule />
        <LinkRow
          title={copy.places.title}
          caption={dotted(...places.map((place) => getPlaceLabel(place, places)))}
          onPress={() => router.navigate('/places')}
        />
      </Card>
      {isEditingHours && <UsualHoursSheet hours={hours} onClose={() => setIsEditingHours(false)} />}
    </Section>
  );
}
