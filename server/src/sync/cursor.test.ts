import { expect, it } from 'vitest';

import { openDatabase } from '../database/database';

import { startRun } from './cursor';

it('reads the position of a cursor from the current run', () => {
  const run = startRun(openDatabase(':memory:'), 0);
  expect(run.parseCursor(run.formatCursor(10, 7), 10)).toBe(7);
});

it('accepts a cursor from before several restarts', () => {
  const database = openDatabase(':memory:');
  const cursor = startRun(database, 0).formatCursor(10, 7);
  startRun(database, 10);
  expect(startRun(database, 20).parseCursor(cursor, 20)).toBe(7);
});

it('accepts its own cursors after a second server has tried to start on the database', () => {
  const database = openDatabase(':memory:');
  const run = startRun(database, 0);
  startRun(database, 5);
  expect(run.parseCursor(run.formatCursor(10, 7), 10)).toBe(7);
});

it('rejects a counter beyond the end of its run, after the database has passed it again', () => {
  const database = openDatabase(':memory:');
  const cursor = startRun(database, 0).formatCursor(10, 7);
  startRun(database, 9);
  expect(startRun(database, 20).parseCursor(cursor, 20)).toBeUndefined();
});

it('rejects a counter beyond the current counter', () => {
  const run = startRun(openDatabase(':memory:'), 0);
  expect(run.parseCursor(run.formatCursor(11, 7), 10)).toBeUndefined();
});

it('rejects a cursor from an unknown run', () => {
  const cursor = startRun(openDatabase(':memory:'), 0).formatCursor(0, 0);
  expect(startRun(openDatabase(':memory:'), 0).parseCursor(cursor, 0)).toBeUndefined();
});

it.each(['', '12', 'run.1.1'])('rejects the malformed cursor "%s"', (cursor) => {
  expect(startRun(openDatabase(':memory:'), 0).parseCursor(cursor, 20)).toBeUndefined();
});
