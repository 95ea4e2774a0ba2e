// Generates the Xcode and Gradle projects in a temporary directory. It compiles nothing.
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '../../dev/node/expoCli';

const PROJECT_FILES = [
  'package.json',
  'app.json',
  'app.config.js',
  'react-native.config.js',
  'assets',
];
const PREBUILD_TIMEOUT_MS = 300_000;

describe.each([{ hasFirebase: false }, { hasFirebase: true }])(
  'hasFirebase: $hasFirebase',
  ({ hasFirebase }) => {
    let projectDirectory;

    const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
    const readProjectFile = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

    function runTool(name, toolArguments, settings = {}) {
      return promisify(execFile)(resolvePath(`node_modules/.bin/${name}`), toolArguments, {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings },
      });
    }

    beforeAll(async () => {
      projectDirectory = mkdtempSync(path.join(tmpdir(), 'sobra-prebuild-'));
      for (const file of PROJECT_FILES)
        cpSync(path.join(ROOT_DIRECTORY, file), resolvePath(file), { recursive: true });
      symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
      writeFileSync(resolvePath('android-config.json'), '{}');
      writeFileSync(resolvePath('ios-config.plist'), '<plist version="1.0"><dict></dict></plist>');
      await runTool('expo', ['prebuild', '--no-install'], {
        APP_VARIANT: 'store',
        EXPO_PUBLIC_BACKEND_URL: 'https://api.example.com',
        FIREBASE_ANDROID_FILE: hasFirebase ? './android-config.json' : '',
        FIREBASE_IOS_FILE: hasFirebase ? './ios-config.plist' : '',
      });
    }, PREBUILD_TIMEOUT_MS);

    afterAll(() => rmSync(projectDirectory, { recursive: true }));

    test.each(['ios', 'android'])(
      '%s links Firebase only with its config file',
      async (platform) => {
        const { stdout } = await runTool('expo-modules-autolinking', [
          'react-native-config',
          '--json',
          `--platform=${platform}`,
        ]);
        const { dependencies } = JSON.parse(stdout);
        expect('@react-native-firebase/app' in dependencies).toBe(hasFirebase);
        expect('@react-native-firebase/crashlytics' in dependencies).toBe(hasFirebase);
      },
    );

    test.each([
      ['ios/Sobra/AppDelegate.swift', 'FirebaseApp.configure()'],
      ['ios/Podfile.properties.json', '"ios.useFrameworks": "dynamic"'],
      ['android/app/build.gradle', 'com.google.gms.google-services'],
      ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
    ])('%s contains %s only with Firebase', (file, text) => {
      expect(readProjectFile(file).includes(text)).toBe(hasFirebase);
    });

    test('the Android manifest requests only network, vibration and billing permissions', () => {
      const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
      const matches = manifest.matchAll(/<uses-permission android:name="([\w.]+)"\/>/g);
      expect(Array.from(matches, ([, name]) => name)).toEqual([
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
      ]);
    });
  },
);
