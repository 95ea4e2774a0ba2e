import type { Localizer } from '@/i18n/localizer';
import { toLocalDay } from '@/logic/dateRange';

import type { Report } from './report';
import type { ReportFormat } from './reportParts';

/** At four bytes per character, the whole name stays under the usual limit of 255 bytes. */
const MAX_PRODUCT_CHARACTERS = 40;
/** Reserved in a file system or a file URI, or invisible, such as a text direction override. */
const UNSAFE_CHARACTERS =
  /[\s/\\:*?"<>|#%^`[\]{}\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/g;

function sanitizeProductName(productName: string): string {
  const characters = Array.from(productName.replace(UNSAFE_CHARACTERS, ' ').trim());
  return characters.slice(0, MAX_PRODUCT_CHARACTERS).join('').trim();
}

function listScopeSegments({ scope, rows }: Report, { t }: Localizer, now: number): string[] {
  const { productName, createdAt } = rows[0].calculation;
  switch (scope.kind) {
    case 'calculation':
    case 'comparison':
      return [sanitizeProductName(productName), toLocalDay(createdAt)];
    case 'product':
      return [sanitizeProductName(productName), toLocalDay(now)];
    case 'batch':
      return [toLocalDay(createdAt)];
    case 'period': {
      if (!scope.range) return [toLocalDay(now)];
      const { firstDay, lastDay } = scope.range;
      return [firstDay === lastDay ? firstDay : t('reports.dayRange', { firstDay, lastDay })];
    }
  }
}

/** For example "Sobra - Price sheet - Mug - 2027-01-08.pdf". */
export function getReportFileName(
  report: Report,
  format: ReportFormat,
  localizer: Localizer,
  now: number,
): string {
  const { t } = localizer;
  const { partNumber, partCount } = report.part;
  const segments = [
    'Sobra',
    t(`reports.titles.${report.scope.kind}`),
    ...listScopeSegments(report, localizer, now),
    partCount > 1 ? t('reports.part', { partNumber, partCount }) : '',
  ];
  return `${segments.filter(Boolean).join(' - ')}.${format}`;
}
