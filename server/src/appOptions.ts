import type { Context } from 'hono';

import type { ChallengeOptions } from './auth/challenges';
import type { DeletionLog } from './deletion/deletionLog';

export interface AppOptions extends ChallengeOptions {
  deletionLog: DeletionLog;
  getClientAddress: (context: Context) => string;
}
