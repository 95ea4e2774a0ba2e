import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { getChromiumLaunchOptions } from '../node/chromium';

const MAX_HTML_BYTES = 32 * 1024 * 1024;

/** Launches Chromium for one job, so that an idle backend has no browser process. */
async function renderPdf(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const { chromium } = await import('@playwright/test');
  // Playwright's own handlers would consume a signal that is meant to stop the backend.
  const signalOptions = { handleSIGINT: false, handleSIGTERM: false, handleSIGHUP: false };
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), ...signalOptions });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
  } finally {
    await browser.close();
  }
}

/** `POST /` takes a text/html body and returns it as a PDF. */
export function createPdfRoute(): Hono {
  const route = new Hono();
  route.post('/', bodyLimit({ maxSize: MAX_HTML_BYTES }), async (context) => {
    // This content type needs a CORS preflight, which only the app's origin passes.
    if (context.req.header('Content-Type') !== 'text/html') {
      return context.text('Content-Type must be text/html', 415);
    }
    const bytes = await renderPdf(await context.req.text());
    return context.body(bytes, 200, { 'Content-Type': 'application/pdf' });
  });
  return route;
}
