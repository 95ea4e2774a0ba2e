import { Hono } from 'hono';
import { z } from 'zod';

import type { AppOptions } from '../appOptions';
import { limitBody, MAX_FORM_BYTES, validateInput } from '../http/validation';

import { ICON_SVG, STYLESHEET } from './assets';
import { renderEmailForm } from './deletionForms';
import { submitCode, submitEmail } from './deletionSteps';
import { detectLanguage, getLanguage } from './language';
import { renderPage } from './layout';

const deletionFormSchema = z.union([
  z.strictObject({ email: z.string() }),
  z.strictObject({ email: z.string(), challengeId: z.string(), code: z.string() }),
]);

export function createPageRoutes(options: AppOptions): Hono {
  const { operator, getClientAddress } = options;
  const routes = new Hono();

  routes.get('/pages.css', (context) =>
    context.body(STYLESHEET, 200, { 'Content-Type': 'text/css' }),
  );
  routes.get('/icon.svg', (context) =>
    context.body(ICON_SVG, 200, { 'Content-Type': 'image/svg+xml' }),
  );

  for (const page of ['privacy', 'terms'] as const) {
    routes.get(`/${page}`, detectLanguage, (context) =>
      context.html(renderPage({ page, language: getLanguage(context), operator })),
    );
  }

  routes.get('/delete-account', detectLanguage, (context) => {
    const language = getLanguage(context);
    const introduction = renderEmailForm(language, { email: '' });
    return context.html(renderPage({ page: 'deleteAccount', language, operator, introduction }));
  });

  routes.post(
    '/delete-account',
    detectLanguage,
    limitBody(MAX_FORM_BYTES),
    validateInput('form', deletionFormSchema),
    async (context) => {
      const language = getLanguage(context);
      const form = { ...context.req.valid('form'), clientAddress: getClientAddress(context) };
      const { introduction, status } =
        'code' in form
          ? submitCode(options, language, form)
          : await submitEmail(options, language, form);
      const markup = renderPage({ page: 'deleteAccount', language, operator, introduction });
      return context.html(markup, status);
    },
  );
  return routes;
}
