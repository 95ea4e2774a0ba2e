import { purgeChallenges } from './auth/challenges';
import { purgeSessions } from './auth/sessions';
import { truncateWriteAheadLog, type Database } from './database/database';
import { purgeDeletedRecords } from './sync/recordStore';

/** Erases everything whose retention period has ended at `now`. */
export function purgeExpiredData(database: Database, now: number): void {
  purgeDeletedRecords(database, now);
  purgeSessions(database, now);
  purgeChallenges(database, now);
  truncateWriteAheadLog(database);
}
