import type { Context } from 'hono';

import type { ChallengeOptions } from './auth/challenges';
import type { DeletionLog } from './deletion/deletionLog';
import type { Operator } from './pages/layout';

export interface AppOptions extends ChallengeOptions {
  deletionLog: DeletionLog;
  /** Named on the public pages. */
  operator: Operator;
  getClientAddress: (context: Context) => string;
}
