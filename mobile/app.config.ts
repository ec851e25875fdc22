import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'com.staycall.app';
const BRAND_COLOR = '#D1430B';

const RELEASE_VARIABLES = ['API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'];

function validateReleaseEnvironment(): void {
  const missingNames = RELEASE_VARIABLES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `A release build needs ${missingNames.join(', ')}. For a development build set ` +
        'APP_VARIANT=development, as `npm run dev` does. See docs/phone.md.',
    );
  }
  if (!process.env.API_URL?.startsWith('https://')) {
    throw new Error(`A release build needs an https API_URL, not "${process.env.API_URL}".`);
  }
}

export default function createConfig(): ExpoConfig {
  // A build is a release unless it says otherwise, so that a forgotten variable cannot ship.
  if (process.env.APP_VARIANT !== 'development') validateReleaseEnvironment();
  const projectId = process.env.EAS_PROJECT_ID;

  return {
    name: 'Staycall',
    slug: 'staycall',
    scheme: 'staycall',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: BUNDLE_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: BUNDLE_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // The offline cache holds addresses and phone numbers.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Libraries and the project template declare these. The system photo picker needs none.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#F3F5F9',
          dark: { backgroundColor: '#0F1729' },
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Staycall uses your location to open the map where you are. Nobody else sees it.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Staycall opens your photos so that you can add some to your place.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      apiUrl: process.env.API_URL?.replace(/\/+$/, ''),
      eas: projectId ? { projectId } : undefined,
    },
  };
}
