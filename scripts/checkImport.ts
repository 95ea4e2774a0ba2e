import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  describeQuestions,
  describeRowProblem,
  describeSpreadsheetError,
} from '@/i18n/describeImport';
import { createLocalizer } from '@/i18n/localizer';
import { numberDuplicateNames } from '@/logic/catalog/duplicateNames';
import { parseCatalog, type Catalog } from '@/logic/catalog/parseCatalog';
import { SALE_CURRENCIES, type SaleCurrency } from '@/logic/money/currency';
import { readSpreadsheet } from '@/logic/spreadsheet/readSpreadsheet';

const USAGE =
  'Usage: npm run -s check:import -- FILE [--currency=BRL] [--sheet=NAME] [--decimalMark=,|.] [--weightUnit=g|kg] [--marginScale=fraction|percent|mixed]';

const optionsSchema = z.object({
  currency: z.enum(SALE_CURRENCIES).default('BRL'),
  sheet: z.string().optional(),
  decimalMark: z.enum([',', '.']).optional(),
  weightUnit: z.enum(['g', 'kg']).optional(),
  marginScale: z.enum(['fraction', 'percent', 'mixed']).optional(),
});

const localizer = createLocalizer('en', '.');

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]),
    ),
  });
  const options = optionsSchema.safeParse(values);
  const [filePath, extraArgument] = positionals;
  if (!filePath || extraArgument || !options.success) throw new Error(USAGE);
  return { filePath, ...options.data };
}

/** Returns what the app would ask the seller. */
function listOpenQuestions(catalog: Catalog, currency: SaleCurrency): string[] {
  const columnQuestions = catalog.unmappedFields.map(
    (field) =>
      `Cannot tell which column is ${field}. Name exactly one column "${localizer.t(`catalog.fields.${field}`)}".`,
  );
  const valueQuestions = describeQuestions(catalog.questions, currency, localizer)
    .filter(({ topic }) => catalog.unansweredTopics.includes(topic))
    .flatMap(({ topic, title, options }) => [
      title,
      ...options.map((option) => `  --${topic}=${option.value}  ${option.title}`),
    ]);
  return [...columnQuestions, ...valueQuestions];
}

function listRowMessages({ problems, products }: Catalog): string[] {
  return [
    ...problems.map(
      (problem) => `Row ${problem.rowNumber}: ${describeRowProblem(problem, localizer)}`,
    ),
    ...numberDuplicateNames(products).duplicates.map(
      (duplicate) =>
        `Row ${duplicate.rowNumber}: ${localizer.t('catalog.setup.duplicate', { ...duplicate })}`,
    ),
  ];
}

async function checkImport(): Promise<void> {
  const { filePath, currency, sheet, ...answers } = parseCommandLine();
  const tables = await readSpreadsheet({
    name: filePath,
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  if (!tables.ok) throw new Error(describeSpreadsheetError(tables.error, localizer));
  const table = tables.value.find(({ name }) => sheet === undefined || name === sheet);
  if (!table) throw new Error(`--sheet: no sheet named "${sheet}" has rows`);

  const catalog = parseCatalog(table, answers, currency);
  const openQuestions = listOpenQuestions(catalog, currency);
  const sheetMessages = tables.value
    .filter((otherTable) => otherTable !== table && otherTable.titles)
    .map(({ name }) => `Sheet "${name}" was not read. Choose it with --sheet.`);
  console.log(
    JSON.stringify(
      catalog.products.map(({ rowNumber, ...fields }) => fields),
      null,
      2,
    ),
  );
  for (const message of [...sheetMessages, ...listRowMessages(catalog), ...openQuestions]) {
    console.error(message);
  }
  if (openQuestions.length > 0) process.exitCode = 1;
  else if (catalog.products.length === 0) throw new Error(localizer.t('catalog.setup.noProducts'));
}

checkImport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
