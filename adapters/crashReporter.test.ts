import { TurboModuleRegistry } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { startCrashlytics } from './crashlyticsReporter';
import { createCrashReporter } from './crashReporter';

vi.mock('react-native', () => ({ TurboModuleRegistry: { get: vi.fn() } }));
vi.mock('./crashlyticsReporter', () => ({ startCrashlytics: vi.fn() }));

const REPORT = { code: 'startup', stackFrames: [] };

beforeEach(() => {
  vi.resetAllMocks();
});

test('does not start Crashlytics in a build without its native module', async () => {
  TurboModuleRegistry.get.mockReturnValue(null);
  createCrashReporter().sendReport(REPORT);
  await vi.dynamicImportSettled();
  expect(startCrashlytics).not.toHaveBeenCalled();
});

test('delivers a report that was sent while Crashlytics was loading', async () => {
  const sendReport = vi.fn();
  TurboModuleRegistry.get.mockReturnValue({});
  startCrashlytics.mockReturnValue({ sendReport });
  createCrashReporter().sendReport(REPORT);
  await vi.dynamicImportSettled();
  expect(sendReport).toHaveBeenCalledExactlyOnceWith(REPORT);
});
