import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.peelpress';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const LOCALES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'fr', 'de'];
const ICLOUD_CONTAINER_ID = `iCloud.${APP_ID}`;
const BACKGROUND_COLORS = { light: '#fdf8f0', dark: '#1b1330' };

const LABEL_FILE_TYPE = {
  name: 'Peelpress label',
  identifier: 'app.peelpress.label',
  extension: 'peelpress',
  mimeType: 'application/vnd.peelpress+json',
};

/** Apple's reason codes for the APIs that React Native, the Expo packages and modules/ call. */
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

function createIosConfig(): ExpoConfig['ios'] {
  return {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    },
    infoPlist: {
      ...englishStrings.ios,
      LSSupportsOpeningDocumentsInPlace: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: LABEL_FILE_TYPE.name,
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [LABEL_FILE_TYPE.identifier],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: LABEL_FILE_TYPE.identifier,
          UTTypeDescription: LABEL_FILE_TYPE.name,
          // Not public.json, for which Quick Look has a text preview of its own.
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': [LABEL_FILE_TYPE.extension],
            'public.mime-type': [LABEL_FILE_TYPE.mimeType],
          },
        },
      ],
      NSUbiquitousContainers: {
        [ICLOUD_CONTAINER_ID]: {
          NSUbiquitousContainerName: 'Peelpress',
          NSUbiquitousContainerIsDocumentScopePublic: true,
          NSUbiquitousContainerSupportedFolderLevels: 'None',
        },
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  };
}

function createAndroidConfig(repositoryRoot: string): ExpoConfig['android'] {
  return {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: `${repositoryRoot}/assets/android-icon-foreground.png`,
      backgroundImage: `${repositoryRoot}/assets/android-icon-background.png`,
      monochromeImage: `${repositoryRoot}/assets/android-icon-monochrome.png`,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Android types an unknown extension as octet-stream, and a content URI need not contain the file name.
        data: [LABEL_FILE_TYPE.mimeType, 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  };
}

/** @param repositoryRoot The repository root, relative to the Expo project root: `.` here, `..` from dev/. */
export function createAppConfig(repositoryRoot: string): ExpoConfig {
  return {
    name: 'Peelpress',
    slug: 'peelpress',
    version,
    // Without a scheme, expo-dev-client adds its own only to the label file intent filter, where no link matches it.
    scheme: 'peelpress',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${repositoryRoot}/assets/icon.png`,
    locales: Object.fromEntries(LOCALES.map((locale) => [locale, `${repositoryRoot}/locales/${locale}.json`])),
    ios: createIosConfig(),
    android: createAndroidConfig(repositoryRoot),
    plugins: [
      // An app built with the iOS 27 SDK terminates at launch unless it uses the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: `${repositoryRoot}/assets/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      `${repositoryRoot}/plugins/withOfflineAndroidRelease`,
      `${repositoryRoot}/plugins/withOptionalCamera`,
      ['@bacons/apple-targets', { root: `${repositoryRoot}/targets` }],
    ],
  };
}

export default createAppConfig('.');
