import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import type { AdOutcome } from '@/features/ads/domain/ad-free';
import { createUnattendedApp } from '@/shell/unattended';
import type { AppStore } from '@/store/open-store';

import { controls, isLive } from '../controls';
import { useObserved } from '../observable';
import { alertTray } from '../stand-ins/alerts';
import { OptionRow } from './option-row';
import { SampleControls } from './sample-controls';
import { WidgetPreviews } from './widget-previews';

const AD_ENDINGS: [AdOutcome, string][] = [
  ['completed', 'Completes'],
  ['closedEarly', 'Closes early'],
  ['failed', 'Fails'],
];

export function DevPanel({
  store,
  onClose,
}: Readonly<{ store: AppStore; onClose: () => void }>): ReactElement {
  const { permission, adOutcome } = useObserved(controls);
  const { pendingCount } = useObserved(alertTray);
  const { refresh } = createUnattendedApp(async () => store);
  return (
    <Sheet title="Dev panel" onClose={onClose}>
      {!isLive && <SampleControls store={store} />}
      <SwitchRow
        title="Live weather"
        caption="The real providers, clock and network"
        isOn={isLive}
        onChange={(isOn) => location.assign(isOn ? '/?weather=live' : '/?weather=sample')}
      />
      <SwitchRow
        title="Deny notifications"
        caption={`${pendingCount} alerts scheduled`}
        isOn={permission === 'denied'}
        onChange={(isOn) => controls.set({ permission: isOn ? 'denied' : 'granted' })}
      />
      <OptionRow
        title="The rewarded ad"
        options={AD_ENDINGS.map(([outcome, label]) => ({
          label,
          isChosen: outcome === adOutcome,
          onPress: () => controls.set({ adOutcome: outcome }),
        }))}
      />
      <WidgetPreviews onRefresh={() => refresh({ isManual: true })} onOpened={onClose} />
    </Sheet>
  );
}
