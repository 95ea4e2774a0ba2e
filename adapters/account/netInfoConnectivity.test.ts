import { addEventListener } from '@react-native-community/netinfo';
import { expect, test, vi } from 'vitest';

import { createNetInfoConnectivity } from './netInfoConnectivity';

vi.mock('@react-native-community/netinfo', () => ({
  addEventListener: vi.fn(),
  configure: vi.fn(),
}));

test.each([
  [[true, true], 0],
  [[true, false], 0],
  [[false, true, true], 1],
  [[true, false, true, false, true], 2],
])('isConnected values %j report %i reconnects', (states, expectedCount) => {
  const listener = vi.fn();
  createNetInfoConnectivity().subscribeToReconnect(listener);
  const [emitState] = addEventListener.mock.lastCall;

  for (const isConnected of states) emitState({ isConnected });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
