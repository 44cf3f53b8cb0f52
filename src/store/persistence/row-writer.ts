import { serializeCalls } from '@/lib/serialize-calls';
import { KEYS } from '@/store/persistence/stored-format';
import type { TextStorage } from '@/store/services';

type RowWriter = Readonly<{ storage: TextStorage; retry: () => Promise<void> }>;

/** redux-persist forgets a write that fails. This storage keeps it until it goes through. */
export function createRowWriter(
  storage: TextStorage,
  onFinished: (isSaved: boolean) => void,
): RowWriter {
  const unsaved = new Map<string, string>();

  const writeUnsaved = serializeCalls(async () => {
    for (const key of [KEYS.user, KEYS.userCopy, KEYS.forecasts]) {
      const text = unsaved.get(key);
      if (text === undefined) continue;
      const isSaved = await storage.setItem(key, text).then(
        () => true,
        () => false,
      );
      if (isSaved && unsaved.get(key) === text) unsaved.delete(key);
      if (key === KEYS.user) onFinished(isSaved);
      // A failed write may have corrupted its row, so the other user row must stay intact.
      if (!isSaved) return;
    }
  });

  return {
    retry: writeUnsaved,
    storage: {
      ...storage,
      setItem(key, text) {
        unsaved.set(key, text);
        if (key === KEYS.user) unsaved.set(KEYS.userCopy, text);
        return writeUnsaved();
      },
    },
  };
}
