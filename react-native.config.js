// Autolinking would compile Firebase into every build, with or without its config plugins. This
// links it only into a native project into which prebuild has copied Firebase's config file.
// Environment variables cannot decide this, because Gradle and CocoaPods do not load .env files.
const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const iosDirectory = path.join(__dirname, 'ios');

const hasAndroidFile = existsSync(path.join(__dirname, 'android/app/google-services.json'));
const hasIosFile =
  existsSync(iosDirectory) &&
  readdirSync(iosDirectory).some((targetName) =>
    existsSync(path.join(iosDirectory, targetName, 'GoogleService-Info.plist')),
  );

const firebaseLinking = {
  platforms: { ...(!hasAndroidFile && { android: null }), ...(!hasIosFile && { ios: null }) },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
