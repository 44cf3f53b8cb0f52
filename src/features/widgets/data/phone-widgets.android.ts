import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import type { HomeWidgets, WidgetHost } from '@/features/widgets/domain/home-widgets';
import { WIDGET_SIZES, type WidgetSize } from '@/features/widgets/domain/widget-model';
import { drawAndroidWidget, REFRESH_ACTION } from '@/features/widgets/presentation/android-widget';

/** As named in app.config.ts. */
const NAMES: Record<WidgetSize, string> = {
  small: 'OutfitSmall',
  medium: 'OutfitMedium',
  large: 'OutfitLarge',
};

export function createPhoneWidgets(host: WidgetHost): HomeWidgets {
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, clickAction, renderWidget }) => {
    const size = WIDGET_SIZES.find((candidate) => NAMES[candidate] === widgetInfo.widgetName);
    if (!size || widgetAction === 'WIDGET_DELETED') return;
    // What is held is drawn first, since the network may be slow. A refresh draws every widget again.
    renderWidget(drawAndroidWidget(await host.currentModel(), size));
    if (widgetAction === 'WIDGET_RESIZED') return;
    await host.refresh({ isManual: clickAction === REFRESH_ACTION });
  });

  return {
    async mayBeShowing() {
      const placed = await Promise.all(WIDGET_SIZES.map((size) => getWidgetInfo(NAMES[size])));
      return placed.flat().length > 0;
    },
    async show(modelAt, now) {
      for (const size of WIDGET_SIZES) {
        await requestWidgetUpdate({
          widgetName: NAMES[size],
          renderWidget: () => drawAndroidWidget(modelAt(now), size),
        });
      }
    },
  };
}
