import { defaultSettings } from '@/features/settings/domain/settings';
import { KEYS, STORED_VERSION } from '@/store/persistence/stored-format';

import { OSLO, SEOUL } from '../situations';

/** The storage of someone who follows Oslo, has also saved Seoul, and holds no forecast. */
export function storedUser(settings = {}) {
  const saved = [OSLO, SEOUL].map((match) => ({
    ...match,
    id: match.name,
    isKorea: match.country === 'KR',
    createdAt: '2027-01-01T00:00:00.000Z',
  }));
  const row = {
    settings: JSON.stringify({ ...defaultSettings, setupStep: 'done', ...settings }),
    places: JSON.stringify({ saved, activeId: 'Seoul' }),
    overrides: '[]',
    _persist: JSON.stringify({ version: STORED_VERSION }),
  };
  return new Map([[KEYS.user, JSON.stringify(row)]]);
}
