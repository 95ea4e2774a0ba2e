import { restoreBackup } from '../database/backup';
import { parseSettings, storageSettingsSchema } from '../settings';

import { getPathArgument } from './pathArgument';
import { runCommand } from './runCommand';

await runCommand(() => {
  const { DATABASE_PATH } = parseSettings(storageSettingsSchema, process.env);
  const backupPath = getPathArgument('restore');
  restoreBackup(DATABASE_PATH, backupPath);
  console.log(`Restored ${DATABASE_PATH} from ${backupPath}`);
});
