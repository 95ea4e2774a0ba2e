import { insertCalculations } from '@/db/calculationRepository';
import { countScopeCalculations } from '@/db/reportRepository';
import { createLocalizer } from '@/i18n/localizer';
import { createReportFile } from '@/reports/createReportFile';
import { ignoreProgress } from '@/reports/progress';
import { listReportParts } from '@/reports/reportParts';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';

import { TEST_TIME } from './records';

/** Saves `calculations` in a new database and exports them. A PDF's bytes are its HTML. */
export async function exportCalculations(
  calculations,
  {
    scope = { kind: 'period', range: null },
    format = 'xlsx',
    language = 'en',
    part,
    reportProgress = ignoreProgress,
  } = {},
) {
  const database = await openNodeDatabase();
  await insertCalculations(database, calculations);
  const [firstPart] = listReportParts(await countScopeCalculations(database, scope), format);
  const environment = {
    database,
    localizer: createLocalizer(language, language === 'en' ? '.' : ','),
    now: TEST_TIME,
    renderPdf: async (html) => Buffer.from(html),
  };
  return createReportFile({ scope, format, part: part ?? firstPart }, environment, reportProgress);
}
