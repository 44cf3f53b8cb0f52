import type { Settings } from '@/features/settings/domain/settings';
import type { RootState } from '@/store/reducers';

export type SetupStep = Settings['setupStep'];

/** With no place left, the search step comes back, even if setup was finished. */
export function selectSetupStep({ places, settings }: RootState): SetupStep {
  return places.saved.length === 0 ? 'place' : settings.setupStep;
}
