import { getThousandsMark, type DecimalMark } from '../money/formatNumber';
import type { WeightUnit } from '../money/parseField';
import { findTitleWeightUnit } from '../spreadsheet/header';
import { getFieldTitle, listColumnCells, type ProductTable } from '../spreadsheet/productTable';
import type { Cell } from '../spreadsheet/worksheet';

import { findAmbiguousMark, getCellNumber, hasUnit, type MarginScale } from './parseCell';

export interface Answers {
  decimalMark?: DecimalMark;
  weightUnit?: WeightUnit;
  marginScale?: MarginScale;
}

/** Cells that can be read in more than one way. */
export interface Question<Answer> {
  examples: Cell[];
  options: Answer[];
  /** The only plausible option given the other cells. When null, the seller has to answer. */
  inferredAnswer: Answer | null;
}

/** A question is null when no cell depends on it. */
export type Questions = {
  [Topic in keyof Answers]-?: Question<NonNullable<Answers[Topic]>> | null;
};

const MONEY_FIELDS = ['productCost', 'packagingCost', 'price'] as const;

/** Few marketplace products weigh this many kilograms. */
const MIN_IMPLAUSIBLE_KILOGRAMS = 100;
const MIN_PLAUSIBLE_GRAMS = 10;
/** A percent cell above 1,000% is implausible even as a mistake. */
const MAX_PLAUSIBLE_FRACTION = 10;

function findDecimalMarkQuestion(table: ProductTable): Questions['decimalMark'] {
  const texts = MONEY_FIELDS.flatMap((field) =>
    listColumnCells(table, table.mapping[field]),
  ).filter((cell) => typeof cell === 'string');
  const ambiguousTexts = texts.filter(findAmbiguousMark);
  const options: DecimalMark[] = [',', '.'];
  const examples = options.flatMap(
    (mark) => ambiguousTexts.find((text) => findAmbiguousMark(text) === mark) ?? [],
  );
  if (examples.length === 0) return null;

  const usedMarks = new Set(texts.flatMap((text) => /([.,])\d{1,2}\D*$/.exec(text)?.[1] ?? []));
  const inferredAnswer = options.find(
    (mark) =>
      usedMarks.size === 1 &&
      usedMarks.has(mark) &&
      examples.every((text) => findAmbiguousMark(text) === getThousandsMark(mark)),
  );
  return { examples, options, inferredAnswer: inferredAnswer ?? null };
}

/** Returns the positive numbers of a column that have no unit of their own. */
function listBareNumbers(cells: readonly Cell[]): number[] {
  return cells
    .filter((cell) => !hasUnit(cell))
    .map((cell) => getCellNumber(cell) ?? 0)
    .filter((value) => value > 0);
}

function inferWeightUnit(values: readonly number[]): WeightUnit | null {
  if (values.every((value) => value < MIN_IMPLAUSIBLE_KILOGRAMS)) {
    return values.some((value) => value < 1) ? 'kg' : null;
  }
  return values.every((value) => value >= MIN_PLAUSIBLE_GRAMS) ? 'g' : null;
}

function contradictsUnit(value: number, unit: WeightUnit): boolean {
  return unit === 'kg'
    ? value >= MIN_IMPLAUSIBLE_KILOGRAMS
    : value < MIN_PLAUSIBLE_GRAMS && !Number.isInteger(value);
}

function findWeightUnitQuestion(table: ProductTable): Questions['weightUnit'] {
  const titleUnit = findTitleWeightUnit(getFieldTitle(table, 'weightGrams'));
  const cells = listColumnCells(table, table.mapping.weightGrams);
  const values = listBareNumbers(cells.filter((cell) => !findAmbiguousMark(cell)));
  const example = values.find((value) => titleUnit === null || contradictsUnit(value, titleUnit));
  if (example === undefined) return null;
  return {
    examples: [example],
    options: ['g', 'kg'],
    inferredAnswer: titleUnit === null ? inferWeightUnit(values) : null,
  };
}

function findMarginScaleQuestion(table: ProductTable): Questions['marginScale'] {
  const values = listBareNumbers(listColumnCells(table, table.mapping.marginPct));
  const valueBelowOne = values.find((value) => value < 1);
  const valueAboveOne = values.find((value) => value > 1);
  if (valueBelowOne === undefined) return null;
  if (valueAboveOne === undefined) {
    return {
      examples: [valueBelowOne],
      options: ['fraction', 'percent'],
      inferredAnswer: 'fraction',
    };
  }
  const options: MarginScale[] = ['mixed', 'percent'];
  if (values.every((value) => value <= MAX_PLAUSIBLE_FRACTION)) options.push('fraction');
  return { examples: [valueBelowOne, valueAboveOne], options, inferredAnswer: null };
}

export function findQuestions(table: ProductTable): Questions {
  return {
    decimalMark: findDecimalMarkQuestion(table),
    weightUnit: findWeightUnitQuestion(table),
    marginScale: findMarginScaleQuestion(table),
  };
}
