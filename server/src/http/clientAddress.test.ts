import { Hono } from 'hono';
import { expect, it } from 'vitest';

import { getClientAddress } from './clientAddress';

async function resolveAddress(remoteAddress, trustedProxyHops = 0, headers = {}) {
  const app = new Hono().get('/', (context) =>
    context.text(getClientAddress(context, trustedProxyHops)),
  );
  const response = await app.request('/', { headers }, { incoming: { socket: { remoteAddress } } });
  return response.text();
}

it.each([
  [0, '192.0.2.3'],
  [1, '192.0.2.2'],
  [2, '192.0.2.1'],
  [3, '192.0.2.3'],
])(
  'with %i trusted proxies and two forwarded addresses returns %s',
  async (hops, expectedAddress) => {
    const headers = { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' };
    expect(await resolveAddress('192.0.2.3', hops, headers)).toBe(expectedAddress);
  },
);

it.each([
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:50123', '192.0.2.1'],
  ['2001:db8::1', '2001:0db8:0000:0000'],
  ['2001:db8:0:0:a:b:c:d', '2001:0db8:0000:0000'],
])('normalizes %s to %s', async (address, expectedAddress) => {
  expect(await resolveAddress(address)).toBe(expectedAddress);
});
