import { randomUUID } from 'node:crypto';

import { getBackendPort } from '../../../dev/ports';

import { expect, getButton, getField, openTab } from './app';

/** Tests share one backend, so each one needs its own accounts. */
export function createEmail() {
  return `seller-${randomUUID()}@example.com`;
}

export function getBackendUrl(page) {
  return `http://127.0.0.1:${getBackendPort(Number(new URL(page.url()).port))}`;
}

export async function fetchLatestCode(backendUrl, email) {
  const sentMail = await (await fetch(`${backendUrl}/dev/mail`)).json();
  return sentMail.find((mail) => mail.email === email).code;
}

/** Lifts the limit of one code a minute for `email`. */
export function resetSendLimits(backendUrl, email) {
  return fetch(`${backendUrl}/dev/challenges/${email}`, { method: 'DELETE' });
}

export function getCodeField(page) {
  return getField(page, '8-digit code');
}

export function getSyncStatus(page) {
  return page.getByTestId('sync-status');
}

export async function openSignIn(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();
}

/** Starts on the Sign in screen. Returns the code that the stand-in mailer received. */
export async function requestCode(page, email, backendUrl = getBackendUrl(page)) {
  await resetSendLimits(backendUrl, email);
  const emailField = getField(page, 'E-mail');
  if ((await emailField.inputValue()) !== email) await emailField.fill(email);
  await getButton(page, 'Send code').click();
  await expect(getCodeField(page)).toBeVisible();
  return fetchLatestCode(backendUrl, email);
}

export async function submitSignIn(page, email, backendUrl) {
  const code = await requestCode(page, email, backendUrl);
  await getCodeField(page).fill(code);
}

/** Signs in from Settings and waits for the first sync. */
export async function signIn(page, email, backendUrl) {
  await openSignIn(page);
  await submitSignIn(page, email, backendUrl);
  await expect(getSyncStatus(page)).toBeVisible();
  await expect(getSyncStatus(page)).toContainText(/Synced.*Last sync/);
}

export async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getSyncStatus(page)).toBeHidden();
}

export async function submitDeletion(page, buttonLabel = 'Delete account and data') {
  await getButton(page, 'Delete my data').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, buttonLabel).click();
}

/** Replaces the backend's response at `path` for this page alone, until `page.unrouteAll`. */
export function stubResponse(page, path, status, json) {
  return page.route(`${getBackendUrl(page)}${path}`, (route) => route.fulfill({ status, json }));
}
