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

export function renderEmailForm(language: Language, { email, error }: EmailFormState): Markup {
  const messages = MESSAGES[language].deleteAccount;
  return html`
    <p class="summary">${messages.summary}</p>
    <div class="card">
      <form method="post" action="?lang=${language}">
        <label for="email">${messages.emailLabel}</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          maxlength="254"
          autocomplete="email"
          required
          aria-invalid="${String(error !== undefined)}"
          aria-describedby="error"
        />
        <p id="error" class="error" role="alert">${error}</p>
        <button>${messages.sendCode}</button>
      </form>
    </div>
  `;
}

export function renderCodeForm(
  language: Language,
  { email, challengeId, error }: CodeFormState,
): Markup {
  const messages = MESSAGES[language].deleteAccount;
  return html`
    <p class="summary">${messages.describeSentCode(email, CODE_LIFETIME_MINUTES)}</p>
    <div class="card">
      <form method="post" action="?lang=${language}">
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="challengeId" value="${challengeId}" />
        <label for="code">${messages.codeLabel}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          maxlength="32"
          autocomplete="one-time-code"
          required
          aria-invalid="${String(error !== undefined)}"
          aria-describedby="error"
        />
        <p id="error" class="error" role="alert">${error}</p>
        <button class="destructive" aria-describedby="warning">${messages.confirm}</button>
        <p id="warning" class="warning">${messages.warning}</p>
        <a class="action-link" href="?lang=${language}">${messages.startAgain}</a>
      </form>
    </div>
  `;
}

export function renderOutcome(message: string): Markup {
  return html`<p class="outcome" role="status">${message}</p>`;
}
