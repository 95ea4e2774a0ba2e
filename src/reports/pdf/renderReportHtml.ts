import { describeDateRange } from '@/i18n/describeDateRange';
import type { Localizer } from '@/i18n/localizer';
import { toLocalDay } from '@/logic/dateRange';

import type { Report } from '../report';

import { createTitle } from './blocks';
import { createComparisonSheet } from './comparisonSheet';
import type { PageSection } from './layout';
import { renderDocument } from './pageFrame';
import { createBlockSection, paginateSections } from './paginate';
import { createPeriodReport } from './periodReport';
import { createPriceSheet } from './priceSheet';
import { createProductReport } from './productReport';

/** The chosen date range, or else the days that the rows span. */
function describePeriod({ scope, part, rows }: Report, localizer: Localizer): string {
  const [newestRow] = rows;
  const rowRange = {
    firstDay: toLocalDay((rows.at(-1) ?? newestRow).calculation.createdAt),
    lastDay: toLocalDay(newestRow.calculation.createdAt),
  };
  const chosenRange = scope.kind === 'period' ? scope.range : null;
  const period = describeDateRange(chosenRange ?? rowRange, localizer);
  const { partNumber, partCount } = part;
  return partCount > 1
    ? `${period} · ${localizer.t('reports.part', { partNumber, partCount })}`
    : period;
}

function createSections(
  { scope, rows }: Report,
  title: string,
  period: string,
  localizer: Localizer,
): PageSection[] {
  const [newestRow] = rows;
  switch (scope.kind) {
    case 'calculation':
      return createPriceSheet(newestRow, localizer);
    case 'comparison':
      return createComparisonSheet(rows, localizer);
    case 'product': {
      const facts = [localizer.t('reports.calculationCount', { count: rows.length }), period];
      return [
        createBlockSection(createTitle(newestRow.calculation.productName, facts)),
        ...createProductReport(rows, localizer),
      ];
    }
    case 'batch':
    case 'period':
      return [
        createBlockSection(createTitle(title, [period])),
        ...createPeriodReport(rows, localizer),
      ];
  }
}

/** Returns a self-contained HTML document of A4 pages. */
export function renderReportHtml(report: Report, localizer: Localizer, now: number): string {
  const title = localizer.t(`reports.titles.${report.scope.kind}`);
  const period = describePeriod(report, localizer);
  const pages = paginateSections(createSections(report, title, period, localizer));
  return renderDocument({ title, period, pages, now }, localizer);
}
