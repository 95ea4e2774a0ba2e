import { createApp } from './app';
import { MAX_CODES_PER_CLIENT_PER_HOUR } from './auth/sendLimits';
import { openDatabase } from './database/database';
import { getDefaultDeletionLogPath, openDeletionLog } from './deletion/deletionLog';
import { getClientAddress } from './http/clientAddress';
import { startHttpServer, type HttpServer } from './http/httpServer';
import type { Logger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { startMaintenance } from './maintenance';
import type { ServerSettings } from './settings';

/** Connects the app to its production services and resolves once it listens. */
export async function startServer(settings: ServerSettings, logger: Logger): Promise<HttpServer> {
  const getNow = Date.now;
  const database = openDatabase(settings.DATABASE_PATH);
  const app = createApp({
    database,
    logger,
    getNow,
    deletionLog: openDeletionLog(
      settings.DELETION_LOG_PATH ?? getDefaultDeletionLogPath(settings.DATABASE_PATH),
    ),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    authSecret: settings.AUTH_SECRET,
    getClientAddress: (context) => getClientAddress(context, settings.TRUSTED_PROXY_HOPS),
    maxCodesPerClientPerHour: MAX_CODES_PER_CLIENT_PER_HOUR,
    operator: {
      name: settings.OPERATOR_NAME,
      email: settings.CONTACT_EMAIL ?? settings.MAIL_FROM.address,
    },
  });

  const httpServer = await startHttpServer(app, settings.HOST, settings.PORT);
  const ratesSource = settings.RATES_SOURCE;
  const maintenance = startMaintenance({ database, logger, getNow, ratesSource });

  return {
    port: httpServer.port,
    async close() {
      await Promise.all([httpServer.close(), maintenance.stop()]);
      database.close();
    },
  };
}
