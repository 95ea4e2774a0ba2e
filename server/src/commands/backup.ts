import { createBackup } from '../database/backup';
import { parseSettings, storageSettingsSchema } from '../settings';

import { getPathArgument } from './pathArgument';
import { runCommand } from './runCommand';

await runCommand(() => {
  const { DATABASE_PATH } = parseSettings(storageSettingsSchema, process.env);
  const backupPath = getPathArgument('backup');
  createBackup(DATABASE_PATH, backupPath);
  console.log(`Backed up ${DATABASE_PATH} to ${backupPath}`);
});
