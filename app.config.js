// Adds to app.json what depends on the build's settings, which docs/releasing.md lists.

const APP_VARIANTS = ['development', 'store'];
const DEFAULT_APP_ID = 'app.sobra.pricing';

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

function isHttpsUrl(text) {
  return URL.canParse(text) && new URL(text).protocol === 'https:';
}

function readBuildSettings() {
  const variant = process.env.APP_VARIANT || 'development';
  if (!APP_VARIANTS.includes(variant)) {
    throw new Error(`APP_VARIANT must be ${APP_VARIANTS.join(' or ')}, received "${variant}"`);
  }
  const isStoreBuild = variant === 'store';

  // The stores require the privacy policy and the terms, which the backend serves.
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
  if (isStoreBuild && !isHttpsUrl(backendUrl)) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an https URL in a store build, received "${backendUrl}"`,
    );
  }

  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
    throw new Error(
      `BUILD_NUMBER must be an integer from 1 to 999999999, received "${buildNumber}"`,
    );
  }

  return {
    isStoreBuild,
    buildNumber,
    appId: (process.env.APP_ID || DEFAULT_APP_ID) + (isStoreBuild ? '' : '.dev'),
    androidFirebaseFile: process.env.FIREBASE_ANDROID_FILE || undefined,
    iosFirebaseFile: process.env.FIREBASE_IOS_FILE || undefined,
  };
}

module.exports = function createAppConfig({ config }) {
  const { isStoreBuild, buildNumber, appId, androidFirebaseFile, iosFirebaseFile } =
    readBuildSettings();
  return {
    ...config,
    name: isStoreBuild ? config.name : `${config.name} Dev`,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      buildNumber,
      googleServicesFile: iosFirebaseFile,
    },
    android: {
      ...config.android,
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: androidFirebaseFile,
    },
    plugins: [
      ...config.plugins,
      ['expo-dev-client', { addGeneratedScheme: !isStoreBuild }],
      ...(androidFirebaseFile || iosFirebaseFile ? FIREBASE_PLUGINS : []),
    ],
  };
};
