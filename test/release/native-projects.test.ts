import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Generated in a copy, so that a developer's own ios/ and android/ are left alone.
const folder = mkdtempSync(join(tmpdir(), 'coatcheck-'));
const read = (file) => readFileSync(join(folder, file), 'utf8');

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, join(folder, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: folder,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 300_000);

afterAll(() => rmSync(folder, { recursive: true }));

test('iOS has the widget target in three sizes, sharing a group with the app', () => {
  expect(read('ios/Coatcheck.xcodeproj/project.pbxproj')).toContain('app.coatcheck.outfit.widgets');
  expect(read('ios/ExpoWidgetsTarget/Outfit.swift')).toMatch(
    /systemSmall.*systemMedium.*systemLarge/,
  );
  expect(read('ios/Coatcheck/Coatcheck.entitlements')).toContain('group.app.coatcheck.outfit');
});

test('iOS may process in the background, and asks for neither location nor push', () => {
  const info = read('ios/Coatcheck/Info.plist');
  const [, modes] = /UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(info);
  expect(modes).toContain('processing');
  expect(modes).not.toMatch(/location|remote-notification/);
  expect(info).not.toContain('NSLocation');
  expect(read('ios/Coatcheck/Coatcheck.entitlements')).not.toContain('aps-environment');
});

test('Android has three widgets that update themselves, and no backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  for (const size of ['Small', 'Medium', 'Large']) {
    expect(manifest).toContain(`<receiver android:name=".widget.Outfit${size}"`);
    const provider = read(
      `android/app/src/main/res/xml/widgetprovider_outfit${size.toLowerCase()}.xml`,
    );
    expect(provider).toContain('updatePeriodMillis="1800000"');
  }
  expect(manifest).toContain('android:allowBackup="false"');
});

test('Android is granted no location, overlay or storage permission', () => {
  const tags = read('android/app/src/main/AndroidManifest.xml').match(/<uses-permission .*?>/g);
  const names = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('"remove"') === isRemoved)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  expect(names(false)).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  expect(names(true)).toEqual(
    expect.arrayContaining([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});
