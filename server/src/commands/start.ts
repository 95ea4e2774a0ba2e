import { createLogger } from '../logger';
import { parseSettings, serverSettingsSchema } from '../settings';
import { startServer } from '../startServer';

import { runCommand } from './runCommand';

/** The listeners stay installed, because npm forwards a signal that the terminal also sends. */
function waitForStopSignal(): Promise<string> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logger = createLogger((line) => process.stdout.write(`${line}\n`));
  const stopSignal = waitForStopSignal();

  const server = await startServer(settings, logger);
  logger.info('listening', { host: settings.HOST, port: server.port });

  logger.info('stopping', { signal: await stopSignal });
  await server.close();
  logger.info('stopped');
});
