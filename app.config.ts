import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { description, version } from './package.json';

const APP_ID = 'app.coatcheck.outfit';
const NAVY = '#12293A';
const WIDGET_DESCRIPTION = 'What to wear, and whether to take an umbrella.';

type AndroidWidget = WithAndroidWidgetsParams['widgets'][number];

function createAndroidWidget(size: string, columns: number, rows: number): AndroidWidget {
  return {
    name: `Outfit${size}`,
    label: `Outfit, ${size.toLowerCase()}`,
    description: WIDGET_DESCRIPTION,
    minWidth: `${columns * 70 - 30}dp`,
    minHeight: `${rows * 75}dp`,
    targetCellWidth: columns,
    targetCellHeight: rows,
    resizeMode: 'horizontal|vertical',
    // Android's shortest period. The forecast itself is fetched at most hourly.
    updatePeriodMillis: 30 * 60_000,
  };
}

const config: ExpoConfig = {
  name: 'Coatcheck',
  slug: 'coatcheck',
  scheme: 'coatcheck',
  description,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#125F6A' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F2EFE8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0A151E' },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'Outfit',
            displayName: 'Outfit',
            description: WIDGET_DESCRIPTION,
            supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          createAndroidWidget('Small', 2, 2),
          createAndroidWidget('Medium', 4, 2),
          createAndroidWidget('Large', 4, 4),
        ],
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// Alerts are local, but two plugins add the push entitlement. Applied first, this runs after them.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
