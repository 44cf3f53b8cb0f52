import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = '.cache/release';
const CACHE = '.cache/release-tmp';

/** Exports the release entry for checking and measuring, and returns each bundle's path. */
export function exportRelease(contact = 'not-for-release'): Record<'ios' | 'android', string> {
  mkdirSync(CACHE, { recursive: true });
  const flags = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    FOLDER,
  ];
  execFileSync('npx', ['expo', 'export', ...flags], {
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_CONTACT: contact,
      // Metro caches in the temporary folder, and must not hand this contact to a real build.
      TMPDIR: resolve(CACHE),
    },
  });
  const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
  return {
    ios: `${FOLDER}/${fileMetadata.ios.bundle}`,
    android: `${FOLDER}/${fileMetadata.android.bundle}`,
  };
}
