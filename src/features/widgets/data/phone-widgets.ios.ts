import { createWidget } from 'expo-widgets';

import type { HomeWidgets, WidgetHost } from '@/features/widgets/domain/home-widgets';
import { IosWidget } from '@/features/widgets/presentation/ios-widget';
import { toIosProps } from '@/features/widgets/presentation/ios-widget-props';
import { HOUR } from '@/lib/time';

/** An iOS widget cannot call the app, so the host goes unused and the hours ahead are drawn now. */
export function createPhoneWidgets(_host: WidgetHost): HomeWidgets {
  // As named in app.config.ts.
  const widget = createWidget('Outfit', IosWidget);
  return {
    // The library cannot tell whether a widget has been placed.
    mayBeShowing: async () => true,
    async show(modelAt, now) {
      const entries = [];
      for (let time = now; ; time += HOUR - (time % HOUR)) {
        const model = modelAt(time);
        entries.push({ date: new Date(time), props: toIosProps(model) });
        // The last entry stays until the next update, so it must not be advice.
        if (model.kind === 'message') break;
      }
      widget.updateTimeline(entries);
    },
  };
}
