import type { HomeWidgets } from '@/features/widgets/domain/home-widgets';
import type { WidgetModel } from '@/features/widgets/domain/widget-model';

import { observable } from '../observable';

export const homeScreen = observable<{ model?: WidgetModel }>({});

export const previewedWidgets: HomeWidgets = {
  mayBeShowing: async () => true,
  show: async (modelAt, now) => homeScreen.set({ model: modelAt(now) }),
};
