import { compactDatabase, type Database } from './database/database';
import type { Logger } from './logger';
import { purgeExpiredData } from './purge';
import { refreshRates } from './rates/refreshRates';
import { HOUR_MS, type Clock } from './time';

/** Compaction blocks requests, so it runs at night in Latin America. */
const COMPACTION_HOUR_UTC = 7;

interface MaintenanceOptions {
  database: Database;
  logger: Logger;
  getNow: Clock;
  ratesSource: string | undefined;
}

async function runTask(logger: Logger, taskName: string, task: () => unknown): Promise<void> {
  try {
    await task();
    logger.info(`${taskName}_completed`);
  } catch (error) {
    logger.error(`${taskName}_failed`, error);
  }
}

async function runDueTasks({ database, logger, getNow, ratesSource }: MaintenanceOptions) {
  const now = getNow();
  await runTask(logger, 'purge', () => purgeExpiredData(database, now));
  if (new Date(now).getUTCHours() === COMPACTION_HOUR_UTC) {
    await runTask(logger, 'compaction', () => compactDatabase(database));
  }
  if (ratesSource) await runTask(logger, 'rate_refresh', () => refreshRates(database, ratesSource));
}

/** Runs the due tasks now and every hour. `stop` resolves once no task uses the database. */
export function startMaintenance(options: MaintenanceOptions): { stop(): Promise<void> } {
  let pendingTasks = runDueTasks(options);
  const timer = setInterval(() => (pendingTasks = runDueTasks(options)), HOUR_MS);
  return {
    stop() {
      clearInterval(timer);
      return pendingTasks;
    },
  };
}
