import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The app's own identity, without the plugins that only a phone build needs. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const root = path.dirname(projectRoot);
  const { name, slug, scheme, version, experiments } = getConfig(root).exp;
  return {
    name,
    slug,
    scheme,
    version,
    experiments,
    platforms: ['web'],
    web: { output: 'single', favicon: path.join(root, 'assets/favicon.png') },
  };
}
