import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Type } from '@/components/ui/type';
import { switchAlert } from '@/features/alerts/application/permission-slice';
import { copy } from '@/localization/copy';
import { StepFrame } from '@/screens/onboarding/step-frame';
import { StepPicture } from '@/screens/onboarding/step-picture';
import { AlertTimeFields } from '@/screens/settings/alert-time-fields';
import { AlertPreview } from '@/screens/settings/alert-preview';
import { useAppDispatch } from '@/store/hooks';

type Props = Readonly<{ onBack: () => void; onDone: () => void }>;

export function AlertStep({ onBack, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { title, explanation, example, permission } = copy.setup.alert;

  function turnOn(): void {
    void dispatch(switchAlert('alertEnabled', true));
    onDone();
  }

  return (
    <StepFrame
      number={3}
      title={title}
      explanation={explanation}
      actions={{ onBack, onContinue: turnOn, onSkip: onDone }}
    >
      <Card>
        <AlertTimeFields />
        <AlertPreview {...example} />
      </Card>
      <Type as="small" tone="inkSoft" isCentred>
        {permission}
      </Type>
      <StepPicture level={5} hasUmbrella />
    </StepFrame>
  );
}
