import type { Localizer } from '@/i18n/localizer';

import { markup, type Markup } from './markup';
import { STYLESHEET } from './stylesheet';

interface DocumentContent {
  title: string;
  period: string;
  pages: Markup[][];
  now: number;
}

/** assets/mark.svg on the icon's background. It is inline, because iOS prints no local files. */
const BRAND_MARK = markup`<svg width="32" height="32" viewBox="0 0 1024 1024" fill="none" stroke-width="136">
  <rect width="1024" height="1024" rx="230" fill="#0F326A"/>
  <path d="M340 744H572A116 116 0 0 0 688 638" stroke="#FF5A4E"/>
  <circle cx="340" cy="744" r="68" fill="#FF5A4E"/>
  <path d="M688 618A116 116 0 0 0 572 512H472" stroke="#FFA51F"/>
  <path d="M452 512A116 116 0 0 1 452 280H684" stroke="#34D765"/>
  <circle cx="684" cy="280" r="68" fill="#34D765"/>
</svg>`;

/** Puts the mark, the period and the page number around each page, in one HTML document. */
export function renderDocument(
  { title, period, pages, now }: DocumentContent,
  { t, language, formatDate }: Localizer,
): string {
  const header = markup`<header class="spread">
    <div class="row figure" style="gap: 9px">${BRAND_MARK}Sobra</div>
    <div class="end"><p class="strongCell">${title}</p><p class="cell secondary">${period}</p></div>
  </header>`;
  const footnote = t('reports.footer', { date: formatDate(now) });
  const renderPage = (sections: Markup[], index: number) => markup`<div class="page">
    ${header}
    <main>${sections}</main>
    <footer class="spread detail secondary">
      <p>${footnote}</p><p>${t('reports.page', { pageNumber: index + 1, pageCount: pages.length })}</p>
    </footer>
  </div>`;

  return markup`<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="format-detection" content="telephone=no, date=no">
    <title>Sobra · ${title}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>${pages.map(renderPage)}</body>
</html>`.html;
}
