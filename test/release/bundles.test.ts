import { readFileSync } from 'node:fs';

import { exportRelease } from '../../scripts/export-release';

const HERMES_MAGIC = 'c61fbc03c103191f';

test.each(['', '팀@example.org'])('a release build rejects the contact %j', (contact) => {
  expect(() => exportRelease(contact)).toThrow('Set EXPO_PUBLIC_CONTACT');
});

test('the release exports to Hermes bytecode, with no stand-in or test in it', () => {
  for (const [os, bundle] of Object.entries(exportRelease())) {
    expect(readFileSync(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    expect(sources).toContain(`/src/features/widgets/data/phone-widgets.${os}.ts`);
    const tooling = /^\/(dev|test|e2e|bench|scripts)\/|\.test\./;
    expect(sources.filter((source) => tooling.test(source))).toEqual([]);
  }
}, 900_000);
