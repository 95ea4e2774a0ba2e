import { expect, it, onTestFinished, vi } from 'vitest';

import { COST_CURRENCIES } from '@/logic/money/currency';

import { createApiClient, EMAIL, OTHER_EMAIL } from '../../test/support/server/testServer';

import { createDevApp } from './devApp';
import { createStandInOptions } from './standInOptions';

const APP_ORIGIN = 'http://localhost:8081';

function createDevClient() {
  const options = createStandInOptions();
  const app = createDevApp(options, APP_ORIGIN);
  const client = createApiClient(app.request, () => options.mailer.sentMail[0].code);
  const setFault = (mode) => client.sendRequest('PUT', '/dev/fault', { body: { mode } });
  return { ...client, setFault };
}

it.each([
  [APP_ORIGIN, APP_ORIGIN],
  ['https://example.com', null],
])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const { headers } = await createDevClient().sendRequest('GET', '/dev/mail', {
    headers: { Origin: origin },
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

it('lists sent mail newest first', async () => {
  const client = createDevClient();
  await client.requestCode(EMAIL);
  await client.requestCode(OTHER_EMAIL);
  const { body } = await client.sendRequest('GET', '/dev/mail');
  expect(body).toMatchObject([{ email: OTHER_EMAIL }, { email: EMAIL }]);
});

it('resets the send limits of one address', async () => {
  const client = createDevClient();
  await client.requestCode();
  await client.sendRequest('DELETE', `/dev/challenges/${EMAIL}`);
  expect((await client.requestCode()).status).toBe(202);
});

it.each([
  ['succeed', 200],
  ['fail', 500],
  ['unauthorized', 401],
])('in mode %s answers a sync with %i', async (mode, expectedStatus) => {
  const client = createDevClient();
  const { token } = await client.signIn();
  await client.setFault(mode);
  expect((await client.sendSync(token)).status).toBe(expectedStatus);
});

it('in mode delay responds only after the delay', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const client = createDevClient();
  await client.setFault('delay');
  const onResponse = vi.fn();
  const pendingRequest = client.sendRequest('GET', '/health').then(onResponse);

  await vi.advanceTimersByTimeAsync(1000);
  expect(onResponse).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  await pendingRequest;
  expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({ status: 200 }));
});

it('keeps the fault switch reachable in mode fail', async () => {
  const client = createDevClient();
  await client.setFault('fail');
  expect((await client.sendRequest('GET', '/dev/fault')).body).toEqual({ mode: 'fail' });
});

it('has a rate for every currency', async () => {
  const client = createDevClient();
  for (const base of COST_CURRENCIES.filter((currency) => currency !== 'BRL')) {
    expect((await client.sendRequest('GET', `/rates?base=${base}&quote=BRL`)).status).toBe(200);
  }
});
