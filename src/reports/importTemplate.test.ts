import { expect, test } from 'vitest';

import { createLocalizer } from '@/i18n/localizer';
import { LANGUAGES } from '@/logic/records/enums';

import { readWorkbook } from '../../test/support/readWorkbook';
import { buildFile, readCatalog } from '../../test/support/spreadsheets';

import { createImportTemplate } from './importTemplate';

test.each(LANGUAGES)('a filled %s template is read with every column', async (language) => {
  const template = await createImportTemplate(createLocalizer(language, ','));
  const workbook = await readWorkbook(template.bytes);
  workbook.worksheets[0].addRow(['Mug', 18.5, 2, 5, 20, 49.9]);
  const { products } = await readCatalog(buildFile(await workbook.xlsx.writeBuffer()));
  expect(products).toEqual([
    {
      rowNumber: 2,
      productName: 'Mug',
      productCost: 1850,
      packagingCost: 200,
      weightGrams: 5,
      marginPct: 20,
      price: 4990,
    },
  ]);
});
