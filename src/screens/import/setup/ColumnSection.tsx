import { useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { OptionSheet, type Option } from '@/components/sheets/OptionSheet';
import { Icon } from '@/components/text/Icon';
import { describeCell } from '@/i18n/describeImport';
import type { Localizer } from '@/i18n/localizer';
import { PRODUCT_FIELDS, type ProductField } from '@/logic/spreadsheet/headerNames';
import {
  listColumnCells,
  REQUIRED_FIELDS,
  type ColumnMapping,
  type ProductTable,
} from '@/logic/spreadsheet/productTable';
import { getColumnLetters } from '@/logic/spreadsheet/worksheet';
import { useLocalizer } from '@/state/appContext';

const SAMPLE_CELL_COUNT = 3;

interface ColumnSectionProps {
  table: ProductTable;
  onSelectColumn: (field: ProductField, columnIndex: number | null) => void;
}

function describeColumn(
  table: ProductTable,
  columnIndex: ColumnMapping[ProductField],
  localizer: Localizer,
): string {
  const { t } = localizer;
  if (columnIndex === undefined) return t('catalog.setup.chooseColumn');
  if (columnIndex === null) return t('catalog.setup.noColumn');
  const title = table.titles?.[columnIndex];
  const letters = getColumnLetters(columnIndex);
  return title
    ? `${letters} · ${describeCell(title, localizer)}`
    : t('catalog.setup.column', { letters });
}

function listColumnOptions(
  table: ProductTable,
  field: ProductField,
  localizer: Localizer,
): Option<number | null>[] {
  const options: Option<number | null>[] = [];
  for (let columnIndex = 0; columnIndex < table.columnCount; columnIndex += 1) {
    const samples = listColumnCells(table, columnIndex).slice(0, SAMPLE_CELL_COUNT);
    if (samples.length === 0 && !table.titles?.[columnIndex]) continue;
    options.push({
      value: columnIndex,
      title: describeColumn(table, columnIndex, localizer),
      subtitle: samples.map((cell) => describeCell(cell, localizer)).join(' · ') || undefined,
    });
  }
  if (REQUIRED_FIELDS.includes(field)) return options;
  return [{ value: null, title: describeColumn(table, null, localizer) }, ...options];
}

export function ColumnSection({ table, onSelectColumn }: ColumnSectionProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [openField, setOpenField] = useState<ProductField | null>(null);
  return (
    <Section title={t('catalog.setup.columns')}>
      <RowGroup testID="import-columns">
        {PRODUCT_FIELDS.map((field) => {
          const columnText = describeColumn(table, table.mapping[field], localizer);
          const content =
            table.mapping[field] === undefined
              ? { leading: <Icon name="alert-circle" tone="red" />, subtitle: columnText }
              : { value: columnText };
          return (
            <ListRow
              key={field}
              {...content}
              title={t(`catalog.fields.${field}`)}
              onPress={() => setOpenField(field)}
            />
          );
        })}
      </RowGroup>
      {openField && (
        <OptionSheet
          title={t(`catalog.fields.${openField}`)}
          options={listColumnOptions(table, openField, localizer)}
          value={table.mapping[openField]}
          onChange={(columnIndex) => onSelectColumn(openField, columnIndex)}
          onClose={() => setOpenField(null)}
        />
      )}
    </Section>
  );
}
