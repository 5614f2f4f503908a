import type { ExpoConfig } from 'expo/config';
import { withAndroidStyles } from 'expo/config-plugins';
import { version } from './package.json';

const IDENTIFIER = 'com.materialsquoting.app';
const TEAL = '#0A7EA4';
const MARK = './assets/mark.png';

/** Each variant has its own identifier, so a trial build never touches the data of the real one. */
const VARIANTS = {
  development: { name: 'Quoting Dev', identifier: `${IDENTIFIER}.dev`, protocols: ['http', 'https'] },
  preview: { name: 'Quoting Preview', identifier: `${IDENTIFIER}.preview`, protocols: ['https'] },
  production: { name: 'Materials Quoting', identifier: IDENTIFIER, protocols: ['https'] },
};

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

/** A named variant is a build for a phone, which cannot guess its backend. The web app uses the one that serves it. */
function chosenVariant(): Variant {
  const chosen = process.env.APP_VARIANT;
  const backend = process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
  if (!chosen) return VARIANTS.development;
  const variant = new Map(Object.entries(VARIANTS)).get(chosen);
  if (!variant) throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}, not "${chosen}".`);
  if (!URL.canParse(backend) || !variant.protocols.includes(new URL(backend).protocol.slice(0, -1))) {
    const protocols = variant.protocols.join(' or ');
    throw new Error(`A ${chosen} build needs EXPO_PUBLIC_BACKEND_URL, the ${protocols} address of your backend.`);
  }
  return variant;
}

/**
 * Expo's Android template follows the phone's dark mode, which would put white picker text on the app's white pages,
 * and opens on a placeholder picture.
 */
function withLightAndroidTheme(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (mod) => {
    for (const style of mod.modResults.resources.style ?? []) {
      if (style.$.name === 'AppTheme') style.$.parent = 'Theme.AppCompat.Light.NoActionBar';
      if (style.$.name === 'Theme.App.SplashScreen') {
        style.item = [{ $: { name: 'android:windowBackground' }, _: '@android:color/white' }];
      }
    }
    return mod;
  });
}

export default function appConfig(): ExpoConfig {
  const { name, identifier } = chosenVariant();
  return withLightAndroidTheme({
    name,
    slug: 'materials-quoting',
    version,
    // The sign-in return page opens this scheme, so every variant has the same.
    scheme: 'materialsquoting',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    primaryColor: TEAL,
    ios: { bundleIdentifier: identifier, buildNumber: '1', userInterfaceStyle: 'light' },
    android: {
      package: identifier,
      versionCode: 1,
      // Expo's template asks for these, and the app uses neither.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
      adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: TEAL },
    },
    web: {
      name: VARIANTS.production.name,
      bundler: 'metro',
      output: 'single',
      favicon: './assets/favicon.png',
      themeColor: TEAL,
    },
    plugins: [
      ['expo-sqlite', { useSQLCipher: true }],
      // Keeps the database out of Android's backups, where its key could not follow.
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take photos of your products to show them on your quotes.',
          photosPermission: 'Choose product photos and your logo to show them on your quotes.',
          microphonePermission: false,
        },
      ],
      'expo-web-browser',
      '@react-native-community/datetimepicker',
    ],
  });
}
