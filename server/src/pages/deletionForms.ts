import { html } from 'hono/html';

import type { Language } from '@/logic/records/enums';

import { CODE_LIFETIME_MINUTES } from '../auth/challenges';
import { MESSAGES } from '../locales/messages';

import type { Markup } from './layout';

interface EmailFormState {
  email: string;
  error?: string;
}

interface CodeFormState extends EmailFormState {
  challengeId: string;
}

function renderForm(language: Language, summary: string, controls: Markup): Markup {
  return html`
    <p class="summary">${summary}</p>
    <div class="card"><form method="post" action="?lang=${language}">${controls}</form></div>
  `;
}

function renderField(label: string, attributes: Markup, error: string | undefined): Markup {
  const isInvalid = String(error !== undefined);
  return html`
    <label for="field">${label}</label>
    <input
      id="field"
      ${attributes}
      maxlength="254"
      required
      aria-invalid="${isInvalid}"
      aria-describedby="error"
    />
    <p id="error" class="error" role="alert">${error}</p>
  `;
}

export function renderEmailForm(language: Language, { email, error }: EmailFormState): Markup {
  const messages = MESSAGES[language].deleteAccount;
  const attributes = html`name="email" type="email" value="${email}" autocomplete="email"`;
  const controls = html`
    ${renderField(messages.emailLabel, attributes, error)}
    <button>${messages.sendCode}</button>
  `;
  return renderForm(language, messages.summary, controls);
}

export function renderCodeForm(
  language: Language,
  { email, challengeId, error }: CodeFormState,
): Markup {
  const messages = MESSAGES[language].deleteAccount;
  const attributes = html`name="code" inputmode="numeric" autocomplete="one-time-code"`;
  const controls = html`
    <input type="hidden" name="email" value="${email}" />
    <input type="hidden" name="challengeId" value="${challengeId}" />
    ${renderField(messages.codeLabel, attributes, error)}
    <button class="destructive" aria-describedby="warning">${messages.confirm}</button>
    <p id="warning" class="warning">${messages.warning}</p>
    <a class="action-link" href="?lang=${language}">${messages.startAgain}</a>
  `;
  return renderForm(language, messages.describeSentCode(email, CODE_LIFETIME_MINUTES), controls);
}

export function renderOutcome(message: string): Markup {
  return html`<p class="outcome" role="status">${message}</p>`;
}
