import { writeFileSync } from 'node:fs';

import { Hono } from 'hono';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDataDirectory } from '../../../test/support/server/dataDirectory';
import { createTestServer } from '../../../test/support/server/testServer';
import { openDatabase } from '../database/database';
import { startHttpServer } from '../http/httpServer';

import { deriveRate } from './deriveRate';
import { loadRateTable, saveRateTable } from './rateTable';
import { refreshRates } from './refreshRates';

const TABLE = [
  { date: '2027-01-08', base: 'EUR', quote: 'BRL', rate: 6.1234 },
  { date: '2027-01-07', base: 'EUR', quote: 'CLP', rate: 1087.3 },
  { date: '2027-01-08', base: 'EUR', quote: 'COP', rate: 4567.8 },
  { date: '2027-01-08', base: 'EUR', quote: 'USD', rate: 1.1 },
];

async function startRateSource(body, status = 200) {
  const app = new Hono().get('/', (context) => context.body(body, status));
  const server = await startHttpServer(app, '127.0.0.1', 0);
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.port}`;
}

describe('deriveRate', () => {
  it.each([
    ['EUR', 'BRL', 6.1234],
    ['BRL', 'EUR', 0.163308],
    ['USD', 'BRL', 5.56673],
    ['CLP', 'BRL', 0.00563175],
    ['COP', 'EUR', 0.000218924],
  ])('prices %s in %s at %d, to six significant digits', (base, quote, expectedRate) => {
    expect(deriveRate(TABLE, base, quote).rate).toBe(expectedRate);
  });

  it('keeps at most nine decimals', () => {
    const table = [{ date: '2027-01-08', base: 'EUR', quote: 'ARS', rate: 30_000 }];
    expect(deriveRate(table, 'ARS', 'EUR').rate).toBe(0.000033333);
  });

  it('dates a cross rate by its older row', () => {
    expect(deriveRate(TABLE, 'BRL', 'CLP').date).toBe('2027-01-07');
  });

  it.each([
    ['2027-01-08', 5.5],
    ['2027-01-01', 5.56673],
  ])('chooses between a direct rate of %s and the cross rate', (date, expectedRate) => {
    const table = [...TABLE, { date, base: 'USD', quote: 'BRL', rate: 5.5 }];
    expect(deriveRate(table, 'USD', 'BRL').rate).toBe(expectedRate);
  });
});

describe('refreshRates', () => {
  it('reads a URL', async () => {
    const database = openDatabase(':memory:');
    await refreshRates(database, await startRateSource(JSON.stringify(TABLE)));
    expect(loadRateTable(database)).toEqual(TABLE);
  });

  it('keeps the newest row of each pair in a file', async () => {
    const database = openDatabase(':memory:');
    const filePath = createDataDirectory().getPath('rates.json');
    const olderRow = { ...TABLE[0], date: '2027-01-01', rate: 7 };
    writeFileSync(filePath, JSON.stringify([olderRow, ...TABLE, olderRow]));
    await refreshRates(database, filePath);
    expect(loadRateTable(database)).toEqual(TABLE);
  });

  it.each([
    ['an error status', JSON.stringify([TABLE[0]]), 503],
    ['HTML', '<html>', 200],
    ['an empty table', '[]', 200],
    ['a rate of zero', JSON.stringify([{ ...TABLE[0], rate: 0 }]), 200],
  ])('keeps the last valid table when the source returns %s', async (_, body, status) => {
    const database = openDatabase(':memory:');
    saveRateTable(database, TABLE);
    await expect(refreshRates(database, await startRateSource(body, status))).rejects.toThrow();
    expect(loadRateTable(database)).toEqual(TABLE);
  });
});

describe('GET /rates', () => {
  it.each([
    ['base=USD&quote=BRL', 200, { rate: 5.56673, date: '2027-01-08' }],
    ['base=CNY&quote=BRL', 503, { error: 'rates_unavailable' }],
    ['base=XXX&quote=BRL', 400, { error: 'invalid_request' }],
    ['base=BRL&quote=BRL', 400, { error: 'invalid_request' }],
    ['base=USD', 400, { error: 'invalid_request' }],
  ])('answers %s with %i, without a token', async (query, status, body) => {
    const server = createTestServer();
    saveRateTable(server.database, TABLE);
    expect(await server.sendRequest('GET', `/rates?${query}`)).toMatchObject({ status, body });
  });
});
