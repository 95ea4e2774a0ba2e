import { createStandInOptions } from '../../dev/backend/standInOptions';
import { createApp } from '../../server/src/app';
import { findAccountId } from '../../server/src/auth/accounts';
import { openDatabase } from '../../server/src/database/database';
import { purgeExpiredData } from '../../server/src/purge';

import { TEST_TIME } from './records';

/** The real server in this process, on an in-memory database and a manual clock. */
export class SyncServer {
  now = TEST_TIME;
  options = { ...createStandInOptions(), getNow: () => this.now };
  app = createApp(this.options);

  advanceClock(durationMs) {
    this.now += durationMs;
    purgeExpiredData(this.options.database, this.now);
  }

  restart() {
    this.app = createApp(this.options);
  }

  createBackup() {
    return this.options.database.serialize();
  }

  restoreBackup(backup) {
    this.options.database.close();
    this.options = { ...this.options, database: openDatabase(backup) };
    this.restart();
  }

  revokeSessions() {
    this.options.database.exec('DELETE FROM sessions');
  }

  getLatestCode() {
    return this.options.mailer.sentMail[0].code;
  }

  findAccountId(email) {
    return findAccountId(this.options.database, email);
  }

  listAccountIds() {
    return this.options.database.prepare('SELECT id FROM accounts').pluck().all();
  }

  /** Includes deleted records. `name` is null once a record is purged. */
  listVersions(accountId) {
    return this.options.database
      .prepare(
        `SELECT kind, id, updated_at AS updatedAt, deleted_at IS NOT NULL AS deleted,
                coalesce(data ->> 'name', data ->> 'productName') AS name
         FROM records WHERE account_id = ? ORDER BY id`,
      )
      .all(accountId)
      .map((row) => ({ ...row, deleted: row.deleted === 1 }));
  }

  listNames(email) {
    return listLiveNames(this.listVersions(this.findAccountId(email)));
  }
}

export function listLiveNames(versions) {
  return versions
    .filter((version) => !version.deleted)
    .map((version) => version.name)
    .sort();
}
