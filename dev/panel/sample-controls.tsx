import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { selectActivePlace } from '@/features/places/application/places-slice';
import { addDays, dateAt, HOUR, instantAt, MINUTE, type Instant } from '@/lib/time';
import { formatTime, formatWeekday } from '@/localization/format';
import { useAppSelector, useServices } from '@/store/hooks';
import type { AppStore } from '@/store/open-store';
import { KEYS } from '@/store/persistence/stored-format';

import { controls } from '../controls';
import { useObserved } from '../observable';
import { devServices } from '../services';
import { MORNING } from '../stand-ins/sample-clock';
import { sampleDays, type SampleName } from '../weather/sample-days';
import { OptionRow } from './option-row';

/** A new sample starts from an empty cache, or the old one would remain as its history. */
async function startOver(chosen: SampleName, store: AppStore): Promise<void> {
  await store.save();
  await devServices.storage.removeItem(KEYS.forecasts);
  controls.setForReload({
    sample: chosen,
    sampledAt: Date.now(),
    clockSetTo: null,
    isOffline: false,
  });
  location.assign('/');
}

export function SampleControls({ store }: Readonly<{ store: AppStore }>): ReactElement {
  const { clock } = useServices();
  const { sample, isOffline } = useObserved(controls);
  const { now, phoneZone } = useAppSelector((state) => state.device.time);
  const zone = useAppSelector(selectActivePlace)?.timeZone ?? phoneZone;
  const today = dateAt(now, zone);

  const moves: Record<string, () => Instant> = {
    '+10 min': () => clock.now() + 10 * MINUTE,
    '+30 min': () => clock.now() + 30 * MINUTE,
    '+3 h': () => clock.now() + 3 * HOUR,
    '15:00': () => instantAt(today, zone, 15),
    '21:00': () => instantAt(today, zone, 21),
    'Next morning': () => instantAt(addDays(today, 1), zone, ...MORNING),
  };

  return (
    <>
      <OptionRow
        title="Sample day"
        options={(Object.keys(sampleDays) as SampleName[]).map((name) => ({
          label: sampleDays[name].label,
          isChosen: name === sample,
          onPress: () => startOver(name, store),
        }))}
      />
      <OptionRow
        title={`Clock · ${formatWeekday(today)} ${formatTime(now, zone)}`}
        options={Object.entries(moves).map(([label, target]) => ({
          label,
          onPress: () => controls.set({ clockSetTo: target() }),
        }))}
      />
      <SwitchRow
        title="Offline"
        isOn={isOffline}
        onChange={(isOn) => controls.set({ isOffline: isOn })}
      />
    </>
  );
}
