import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../../server/src/app';
import { deleteChallenges } from '../../server/src/auth/challenges';

import { createFaultSwitch } from './faultSwitch';
import { createPdfRoute } from './pdfRoute';
import type { StandInOptions } from './standInOptions';

/** The production app behind CORS for `appOrigin`, the /dev routes and the fault switch. */
export function createDevApp(options: StandInOptions, appOrigin: string): Hono {
  const app = new Hono();
  app.use(cors({ origin: appOrigin, exposeHeaders: ['Retry-After'], maxAge: 600 }));

  app.route('/dev/pdf', createPdfRoute());
  app.get('/dev/mail', (context) => context.json(options.mailer.sentMail));
  // Resets the limits of one address, so that a second device need not wait a minute for its code.
  app.delete('/dev/challenges/:email', (context) => {
    deleteChallenges(options.database, context.req.param('email'));
    return context.body(null, 204);
  });

  app.route('/', createFaultSwitch());
  app.mount('/', createApp(options).fetch, { replaceRequest: false });
  return app;
}
