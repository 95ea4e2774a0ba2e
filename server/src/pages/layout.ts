// Links are relative, so the pages also work behind a proxy that adds a path prefix.
import { html } from 'hono/html';

import { LANGUAGES, type Language } from '@/logic/records/enums';

import { MESSAGES } from '../locales/messages';

export type Markup = ReturnType<typeof html>;

export interface Operator {
  name: string;
  email: string;
}

interface PageOptions {
  page: (typeof PAGES)[number];
  language: Language;
  operator: Operator;
  /** Replaces the summary under the title. */
  introduction?: Markup;
}

const PAGES = ['privacy', 'terms', 'deleteAccount'] as const;
const PAGE_PATHS = { privacy: 'privacy', terms: 'terms', deleteAccount: 'delete-account' };

function renderNavigation({ page: currentPage, language: currentLanguage }: PageOptions): Markup {
  const messages = MESSAGES[currentLanguage];
  const pageLinks = PAGES.map((page) => {
    const url = `${PAGE_PATHS[page]}?lang=${currentLanguage}`;
    const isCurrent = String(page === currentPage);
    return html`<a href="${url}" aria-current="${isCurrent}">${messages[page].title}</a>`;
  });
  const languageLinks = LANGUAGES.map((tag) => {
    const isCurrent = String(tag === currentLanguage);
    const name = MESSAGES[tag].languageName;
    return html`<a href="?lang=${tag}" lang="${tag}" aria-current="${isCurrent}">${name}</a>`;
  });
  return html`
    <nav aria-label="${messages.layout.pages}">${pageLinks}</nav>
    <nav aria-label="${messages.layout.language}">${languageLinks}</nav>
  `;
}

function renderSection(heading: string, paragraphs: readonly (string | Markup)[]): Markup {
  return html`
    <section>
      <h2>${heading}</h2>
      ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    </section>
  `;
}

export function renderPage(options: PageOptions): Markup {
  const { page, language, operator, introduction } = options;
  const { title, summary, sections } = MESSAGES[language][page];
  const contactLink = html`<a href="mailto:${operator.email}">${operator.email}</a>`;

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sobra</title>
        <link rel="icon" href="icon.svg" />
        <link rel="stylesheet" href="pages.css" />
      </head>
      <body>
        <header><img src="icon.svg" alt="" width="36" height="36" />Sobra</header>
        <main>
          <h1>${title}</h1>
          ${introduction ?? html`<p class="summary">${summary}</p>`}
          <div class="card">
            ${sections.map(({ heading, paragraphs }) => renderSection(heading, paragraphs))}
            ${renderSection(MESSAGES[language].layout.operator, [operator.name, contactLink])}
          </div>
        </main>
        <footer>${renderNavigation(options)}</footer>
      </body>
    </html>`;
}
