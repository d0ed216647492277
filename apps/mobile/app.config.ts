import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import englishPrompts from './assets/permission-prompts/en.json';
import manifest from './package.json';

const BRAND_COLOR = '#FF5A5F';
// Dark in both system themes, because the app's theme follows the time of day instead.
const LAUNCH_COLOR = '#0B1727';
const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

function readApiUrl(isRelease: boolean): string | undefined {
  const apiUrl = process.env.CASITA_API_URL?.trim().replace(/\/+$/, '') || undefined;
  if (isRelease && URL.parse(apiUrl ?? '')?.protocol !== 'https:') {
    throw new Error(
      `CASITA_API_URL must be an https URL in a production build, received ${apiUrl}`,
    );
  }
  return apiUrl;
}

/** react-native-ble-plx declares `neverForLocation`, under which Android hides a Nuki lock. */
function allowBeaconScanning(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest: androidManifest } = AndroidConfig.Manifest.ensureToolsAvailable(
      manifestConfig.modResults,
    );
    const attributes = {
      'android:name': SCAN_PERMISSION,
      'tools:remove': 'android:usesPermissionFlags',
    };
    const otherPermissions = androidManifest['uses-permission']?.filter(
      ({ $ }) => $['android:name'] !== SCAN_PERMISSION,
    );
    androidManifest['uses-permission'] = [...(otherPermissions ?? []), { $: attributes }];
    return manifestConfig;
  });
}

export default function createConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production' || process.env.CASITA_RELEASE === 'true';
  const applicationId = process.env.CASITA_APP_ID ?? 'app.casita.resident';
  const prompts = englishPrompts.ios;

  return allowBeaconScanning({
    name: 'Casita',
    slug: 'casita',
    scheme: 'casita',
    version: manifest.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LAUNCH_COLOR,
    icon: './assets/icon.png',
    locales: {
      en: './assets/permission-prompts/en.json',
      es: './assets/permission-prompts/es.json',
    },
    extra: { apiUrl: readApiUrl(isRelease), eas: { projectId: process.env.CASITA_EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: applicationId,
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        // Signing fails with this entitlement until Apple has approved it for the account.
        ...(process.env.CASITA_CRITICAL_ALERTS === 'true' && {
          'com.apple.developer.usernotifications.critical-alerts': true,
        }),
      },
    },
    android: {
      package: applicationId,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
      // Secure storage cannot be decrypted after a restore, and everything else is a cache.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and earlier.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: LAUNCH_COLOR },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: BRAND_COLOR,
          defaultChannel: 'updates',
          mode: isRelease ? 'production' : 'development',
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-secure-store',
        { configureAndroidBackup: false, faceIDPermission: prompts.NSFaceIDUsageDescription },
      ],
      ['expo-local-authentication', { faceIDPermission: prompts.NSFaceIDUsageDescription }],
      [
        'expo-image-picker',
        {
          cameraPermission: prompts.NSCameraUsageDescription,
          photosPermission: prompts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'react-native-ble-plx',
        { bluetoothAlwaysPermission: prompts.NSBluetoothAlwaysUsageDescription },
      ],
      // Firebase through Swift Package Manager cannot be linked into static frameworks.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  });
}
