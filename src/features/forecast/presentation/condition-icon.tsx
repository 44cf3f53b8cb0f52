import type { ReactElement } from 'react';

import { Picture } from '@/components/ui/picture';
import type { Condition } from '@/features/forecast/domain/condition';
import { drawCondition } from '@/features/forecast/presentation/condition-drawings';
import { useScheme } from '@/theme/scheme-context';

type Props = Readonly<{ condition: Condition; isNight?: boolean; size: number }>;

export function ConditionIcon({ condition, isNight = false, size }: Props): ReactElement {
  const scheme = useScheme();
  return <Picture drawing={drawCondition(condition, isNight, scheme)} height={size} />;
}
