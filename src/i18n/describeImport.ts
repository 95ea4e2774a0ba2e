import type { RowProblem } from '@/logic/catalog/parseCatalog';
import { parseMarginCell, parseMoneyCell } from '@/logic/catalog/parseCell';
import type { Answers, Question, Questions } from '@/logic/catalog/questions';
import type { SaleCurrency } from '@/logic/money/currency';
import {
  BYTES_PER_MEGABYTE,
  MAX_DATA_ROWS,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  type Cell,
  type SpreadsheetError,
} from '@/logic/spreadsheet/worksheet';

import { describeFieldError } from './describeFieldError';
import type { Localizer } from './localizer';

interface QuestionText {
  topic: keyof Answers;
  title: string;
  inferredAnswer: string | null;
  options: { value: string; title: string }[];
}

const MAX_QUOTED_LENGTH = 40;

export function describeCell(cell: Cell, { formatNumber }: Localizer): string {
  if (typeof cell === 'number') return formatNumber(cell);
  const characters = Array.from(cell.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis;
}

export function getImportLimits({ formatCount }: Localizer) {
  return {
    rows: formatCount(MAX_DATA_ROWS),
    megabytes: MAX_FILE_BYTES / BYTES_PER_MEGABYTE,
    unpackedMegabytes: MAX_UNPACKED_BYTES / BYTES_PER_MEGABYTE,
  };
}

export function describeSpreadsheetError(error: SpreadsheetError, localizer: Localizer): string {
  return localizer.t(`catalog.fileErrors.${error}`, getImportLimits(localizer));
}

export function describeRowProblem(problem: RowProblem, localizer: Localizer): string {
  const { t } = localizer;
  if (problem.cause !== 'cell') return t(`catalog.rowProblems.${problem.cause}`);
  const field = t(`catalog.fields.${problem.field}`);
  if (problem.error.code === 'required') return t('catalog.rowProblems.emptyCell', { field });
  return t('catalog.rowProblems.invalidCell', {
    field,
    cell: describeCell(problem.cell, localizer),
    reason:
      problem.error.code === 'unanswered'
        ? t('catalog.rowProblems.unanswered')
        : describeFieldError(problem.error, localizer),
  });
}

/** Each option shows what it makes of the question's own example cells. */
export function describeQuestions(
  questions: Questions,
  currency: SaleCurrency,
  localizer: Localizer,
): QuestionText[] {
  const { t, formatMoney, formatPct } = localizer;

  /** `formatReading` returns null when `answer` makes the cell invalid. */
  function describeQuestion<Answer extends string>(
    topic: keyof Answers,
    question: Question<Answer> | null,
    formatReading: (cell: Cell, answer: Answer) => string | null,
  ): QuestionText[] {
    if (!question) return [];
    const describeExample = (example: Cell, answer: Answer) => {
      const cell = describeCell(example, localizer);
      const value = formatReading(example, answer);
      return value === null
        ? t('catalog.questions.invalidOption', { cell })
        : t('catalog.questions.option', { cell, value });
    };
    const options = question.options.map((answer) => ({
      value: answer,
      title: question.examples.map((example) => describeExample(example, answer)).join('; '),
    }));
    const { inferredAnswer } = question;
    return [{ topic, title: t(`catalog.questions.${topic}`), inferredAnswer, options }];
  }

  return [
    ...describeQuestion('decimalMark', questions.decimalMark, (cell, decimalMark) => {
      const amount = parseMoneyCell(cell, currency, decimalMark);
      return amount.ok ? formatMoney(amount.value, currency) : null;
    }),
    ...describeQuestion(
      'weightUnit',
      questions.weightUnit,
      (cell, unit) => `${describeCell(cell, localizer)} ${unit}`,
    ),
    ...describeQuestion('marginScale', questions.marginScale, (cell, scale) => {
      const margin = parseMarginCell(cell, scale);
      return margin.ok ? formatPct(margin.value) : null;
    }),
  ];
}
