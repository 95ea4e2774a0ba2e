import { array, assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';

import { createCrashReport } from './crashReporter';

const MARKER = 'MarkerProduct';
const FORGED_FRAME = `\n    at ${MARKER} (${MARKER}.js:1:2)`;

function serializeReport(error) {
  return JSON.stringify(createCrashReport('sync', error));
}

test.each([
  [
    'at saveRow (address at index.android.bundle:1:4821)',
    'at saveRow (index.android.bundle:1:4821)',
  ],
  [
    'at ?anon_0_ (address at /var/Bundle/3F/Sobra Dev.app/main.jsbundle:1:77)',
    'at ?anon_0_ (main.jsbundle:1:77)',
  ],
  [
    'at render (http://localhost:8081/index.bundle//&platform=ios:90:12)',
    'at render (index.bundle:90:12)',
  ],
  [
    `at async Object.run [as write] (http://localhost/entry.js?key=${MARKER}:3:4)`,
    'at Object.run (entry.js:3:4)',
  ],
  ['at /home/app/src/db/database.ts:47:11', 'at anonymous (database.ts:47:11)'],
])('reduces the frame "%s" to its function, file and position', (frame, expected) => {
  const stack = `Error: failed\n    ${frame}\n    at apply (native)\n    ... skipping 9 frames`;
  const error = Object.assign(new Error('failed'), { stack });
  expect(createCrashReport('render', error)).toEqual({ code: 'render', stackFrames: [expected] });
});

test.each(['', 'at', 'Error', 'line 1\nline 2'])(
  'keeps the frames of an error with message %j',
  (message) => {
    expect(createCrashReport('sync', new Error(message)).stackFrames[0]).toContain(
      'crashReporter.test.ts',
    );
  },
);

test('drops every line of a message, including lines that look like frames', () => {
  const messagePart = constantFrom(MARKER, FORGED_FRAME, '\n', '\r\n', '    at ', 'Error: ', '$&');
  assert(
    property(array(messagePart), (parts) => {
      expect(serializeReport(new Error(parts.join('')))).not.toContain(MARKER);
    }),
  );
});

test('drops the original message of an error whose message was reassigned', () => {
  const error = Object.assign(new Error('reassigned'), { stack: `Error: original${FORGED_FRAME}` });
  expect(serializeReport(error)).not.toContain(MARKER);
});

test('drops the name, the cause and custom properties', () => {
  const error = Object.assign(new Error('failed', { cause: new Error(MARKER) }), {
    name: MARKER,
    data: MARKER,
  });
  error.stack += `\nCaused by: Error: ${MARKER}\n    at ${MARKER} 10:30:15`;
  expect(serializeReport(error)).not.toContain(MARKER);
});

test.each([MARKER, { message: '', stack: FORGED_FRAME }, null])(
  'reports only the code for thrown value %j',
  (value) => {
    expect(createCrashReport('uncaught', value)).toEqual({ code: 'uncaught', stackFrames: [] });
  },
);
