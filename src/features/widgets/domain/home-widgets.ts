import type { WidgetModel } from '@/features/widgets/domain/widget-model';
import type { Instant } from '@/lib/time';

/** Opens Home on the followed place and refreshes it. */
export const WIDGET_LINK = 'coatcheck:///widget';

export type HomeWidgets = Readonly<{
  mayBeShowing: () => Promise<boolean>;
  /** `modelAt` also answers for later times, for a system that draws widgets ahead. */
  show: (modelAt: (time: Instant) => WidgetModel, now: Instant) => Promise<void>;
}>;

/** What a widget can ask of the app when the system wakes it. */
export type WidgetHost = Readonly<{
  currentModel: () => Promise<WidgetModel>;
  refresh: (options: { isManual: boolean }) => Promise<void>;
}>;
