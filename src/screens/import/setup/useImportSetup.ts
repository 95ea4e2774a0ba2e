import { useMemo, useState } from 'react';

import { numberDuplicateNames, type DuplicateName } from '@/logic/catalog/duplicateNames';
import { parseCatalog, type Catalog } from '@/logic/catalog/parseCatalog';
import type { PricingOptions } from '@/logic/catalog/priceCatalog';
import type { Answers } from '@/logic/catalog/questions';
import { MAX_COMPARED_SOURCES } from '@/logic/limits';
import { parsePct } from '@/logic/money/parseField';
import type { ParsedNumber } from '@/logic/money/parseNumber';
import { NO_PLATFORM_SOURCE, type FeeSource } from '@/logic/records/feeSource';
import { createSuccess } from '@/logic/result';
import type { ProductField } from '@/logic/spreadsheet/headerNames';
import { assignColumn, type ProductTable } from '@/logic/spreadsheet/productTable';
import { useLocalizer } from '@/state/appContext';
import { getDraft } from '@/state/draftStore';
import { useFeeSources } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

export interface ImportSetup {
  table: ProductTable;
  selectTable: (table: ProductTable) => void;
  selectColumn: (field: ProductField, columnIndex: number | null) => void;
  answers: Answers;
  setAnswers: (answers: Answers) => void;
  /** Its products have distinct names. */
  catalog: Catalog & { duplicates: DuplicateName[] };
  sourceIds: FeeSource['id'][];
  setSourceIds: (sourceIds: FeeSource['id'][]) => void;
  /** The number of products that take the default margin. */
  defaultMarginCount: number;
  marginText: string;
  setMarginText: (text: string) => void;
  defaultMargin: ParsedNumber;
  /** Null until the setup is complete. */
  pricingOptions: PricingOptions | null;
}

export function useImportSetup(initialTable: ProductTable): ImportSetup {
  const { decimalMark } = useLocalizer();
  const { currency, rounding } = useSettings();
  const allSources = useFeeSources();
  const [table, setTable] = useState(initialTable);
  const [answers, setAnswers] = useState<Answers>({});
  const [chosenIds, setSourceIds] = useState<FeeSource['id'][] | null>(null);
  const [marginText, setMarginText] = useState(() => getDraft(currency).margin);

  // Explicit, because a keystroke in the margin field must never parse 5,000 rows again.
  const catalog = useMemo(() => {
    const parsedCatalog = parseCatalog(table, answers, currency);
    return { ...parsedCatalog, ...numberDuplicateNames(parsedCatalog.products) };
  }, [table, answers, currency]);

  const sources = chosenIds
    ? allSources.filter((source) => chosenIds.includes(source.id))
    : allSources.slice(0, MAX_COMPARED_SOURCES);
  const defaultMarginCount = catalog.products.filter(
    (product) => product.marginPct === null,
  ).length;
  const defaultMargin =
    defaultMarginCount > 0 ? parsePct(marginText, decimalMark) : createSuccess(0);
  const isComplete = catalog.products.length > 0 && catalog.unansweredTopics.length === 0;

  /** An answer was about the cells of the previous columns, so it does not carry over. */
  function selectTable(newTable: ProductTable) {
    setTable(newTable);
    setAnswers({});
  }

  return {
    table,
    selectTable,
    selectColumn: (field, columnIndex) => selectTable(assignColumn(table, field, columnIndex)),
    answers,
    setAnswers,
    catalog,
    sourceIds: sources.map((source) => source.id),
    setSourceIds,
    defaultMarginCount,
    marginText,
    setMarginText,
    defaultMargin,
    pricingOptions:
      isComplete && defaultMargin.ok
        ? {
            sources: sources.length > 0 ? sources : [NO_PLATFORM_SOURCE],
            currency,
            rounding,
            defaultMarginPct: defaultMargin.value,
          }
        : null,
  };
}
