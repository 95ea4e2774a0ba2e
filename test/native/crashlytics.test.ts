// Runs React Native Firebase's own JavaScript. Only its native modules are replaced.
import { waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { reportError } from '@/services/crashReporter';

const MARKER = 'MarkerProduct';

const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  recordErrorPromise: jest.fn(),
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
};
const nativeModules = {
  NativeRNFBTurboApp: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
  },
  NativeRNFBTurboCrashlytics: nativeCrashlytics,
};
/** React Native's handler ends the process with a native exception, which Crashlytics uploads. */
const reactNativeHandler = jest.fn();

let crashReporter;

beforeAll(() => {
  jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => nativeModules[name]);
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  crashReporter = jest.requireActual('../../adapters/crashlyticsReporter').startCrashlytics();
});

beforeEach(() => jest.clearAllMocks());

async function waitForUpload() {
  await waitFor(() => expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledTimes(1));
  return nativeCrashlytics.recordErrorPromise.mock.lastCall[0];
}

test('a reported error is uploaded as its code and stack frames', async () => {
  reportError(crashReporter, 'export', new Error(MARKER));
  const upload = await waitForUpload();
  expect(upload.message).toBe('export');
  expect(upload.frames[0].file).toMatch(/^crashlytics\.test\.ts:\d+:\d+$/);
  expect(JSON.stringify(upload)).not.toContain(MARKER);
});

test.each([new Error(MARKER), MARKER])(
  'uncaught value %p is scrubbed for both handlers',
  async (value) => {
    ErrorUtils.getGlobalHandler()(value, true);
    await waitFor(() =>
      expect(reactNativeHandler).toHaveBeenCalledWith(new Error('uncaught'), true),
    );
    const [error] = reactNativeHandler.mock.lastCall;
    const output = [await waitForUpload(), nativeCrashlytics.logPromise.mock.calls, error.stack];
    expect(JSON.stringify(output)).not.toContain(MARKER);
  },
);
